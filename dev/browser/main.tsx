import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/types';
import { browserServices } from './browserServices';
import './page.css';
import { readSwitches } from './switches';

declare global {
  interface Window {
    /** Set by a browser test that wants to watch or gate the services. */
    adjustServices?(services: Services): void;
  }
}

const switches = readSwitches();
Dimensions.get('window').fontScale = switches.fontScale;
document.body.style.setProperty('--font-scale', String(switches.fontScale));

// As on a phone, everything is at hand before the first screen.
const [services] = await Promise.all([
  browserServices(switches),
  ...[...document.fonts].map(font => font.load()),
]);
window.adjustServices?.(services);
createRoot(document.getElementById('phone')!).render(
  <App services={services} />,
);
