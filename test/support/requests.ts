import type { JobRequest } from '../../src/jobs/model';

export const COMPRESS = {
  tool: 'compress',
  settings: {
    presetId: 'messaging',
    targetBytes: 204_800,
    targetFormat: null,
    prefer: 'pixels',
    keepExif: false,
  },
} satisfies JobRequest;

export const CONVERT = {
  tool: 'convert',
  settings: {
    targetFormat: 'jpg',
    quality: 85,
    icoSizes: [16, 32, 48],
    bgColor: '#ffffff',
    keepExif: false,
  },
} satisfies JobRequest;

export const FAVICONS = {
  tool: 'resize',
  settings: {
    presetId: 'favicon',
    customWidth: null,
    customHeight: null,
    fitMode: 'contain',
    bgColor: '#00000000',
    targetFormat: 'png',
    quality: 85,
    keepExif: false,
  },
} satisfies JobRequest;

export const withSettings = <Request extends JobRequest>(
  request: Request,
  change: object,
): Request => ({
  ...request,
  settings: { ...request.settings, ...change },
});
