import path from 'node:path';

const sample = (name: string) =>
  path.join(__dirname, '../../dev/samples', name);

export const LAKE_HEIC = sample('lake-with-gps.heic');
export const SUNSET = sample('sunset.jpg');
export const CANYON = sample('canyon.jpg');
export const SCAN = sample('scan.jpg');
export const LOGO = sample('logo.png');
export const SCREENSHOT = sample('screenshot.png');
