import type { ErrorCode } from '../../src/engine/errors';
import { CodedError } from '../../src/engine/errors';
import { isPictureFormat } from '../../src/engine/formats';
import { shrunkTo } from '../../src/engine/geometry';
import type { ImageEngine, ImageOutput } from '../../src/engine/types';
import type { FakeFiles } from './FakeFiles';

/** Makes outputs a tenth the size of their sources. Images are told apart by their picked names. */
export class FakeImageEngine implements ImageEngine {
  readonly calls: { tool: string; name: string; options: object }[] = [];
  readonly failures = new Map<string, ErrorCode>();
  readonly delays = new Map<string, number | Promise<unknown>>();
  /** Lets a test add a warning, a skip or another size to outputs. */
  adjust: (options: any) => Partial<ImageOutput> = () => ({});
  private made = 0;

  constructor(private readonly files: FakeFiles) {}

  /** Holds these images in `processing` until the returned function is called. */
  hold(...names: string[]): () => void {
    let release;
    const released = new Promise(resolve => (release = resolve));
    names.forEach(name => this.delays.set(name, released));
    return release;
  }

  async probe(path: string) {
    const { name, ...info } = this.files.read(path);
    if (info.bytes === 0) {
      throw new CodedError('DAMAGED_SOURCE', name);
    }
    return info;
  }

  async previewDecode(path: string, maxEdge: number) {
    const size = shrunkTo(this.files.read(path), maxEdge);
    return {
      ...this.write('preview', { ...size, format: 'jpg', bytes: 1024 }),
      opaque: true,
    };
  }

  convert = (path, options) => this.process('convert', path, options);
  resize = (path, options) => this.process('resize', path, options);
  compress = (path, options) => this.process('compress', path, options);

  private async process(
    tool: string,
    path: string,
    options,
  ): Promise<ImageOutput> {
    const { name, ...source } = this.files.read(path);
    this.calls.push({ tool, name, options });
    const delay = this.delays.get(name);
    await (typeof delay === 'number'
      ? new Promise(resolve => setTimeout(resolve, delay))
      : delay);
    if (this.failures.has(name)) {
      throw new CodedError(this.failures.get(name), name);
    }
    const {
      format = isPictureFormat(source.format) ? source.format : 'jpg',
      width = source.width,
      height = source.height,
    } = options;
    return this.write(name, {
      format,
      width,
      height,
      bytes: Math.round(source.bytes / 10),
      ...this.adjust(options),
    });
  }

  private write(name: string, output) {
    const path = `tmp/${++this.made}.${output.format}`;
    this.files.images.set(path, { name, animated: false, ...output });
    return { path, ...output };
  }
}
