const SIGNATURES = {
  jpg: /^ÿØ/,
  png: /^.PNG/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(?!.*avif).*(mif1|hei[cxms])/s,
};

/** The formats that the stand-in must tell apart, as a platform's decoder would. */
export async function signatureOf(blob: Blob) {
  const head = new TextDecoder('latin1').decode(
    await blob.slice(0, 48).arrayBuffer(),
  );
  return (['jpg', 'png', 'webp', 'heic'] as const).find(format =>
    SIGNATURES[format].test(head),
  );
}
