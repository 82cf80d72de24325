/** What the address asks the stand-ins to simulate, as in `?heic=off&memory=64`. */
export function readSwitches() {
  const query = new URLSearchParams(location.search);
  return {
    photosDenied: query.get('photos') === 'denied',
    galleryDenied: query.get('gallery') === 'denied',
    fontScale: Number(query.get('text') ?? 100) / 100,
    hasHeicCodec: query.get('heic') !== 'off',
    memoryMegabytes: Number(query.get('memory')) || undefined,
  };
}
