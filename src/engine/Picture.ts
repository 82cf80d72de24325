import { TRANSPARENT } from './colour';
import { damaged } from './containers/RangeReader';
import { errorCodeOf } from './errors';
import type { FitMode } from './fit';
import { fitPlacement } from './fit';
import { isPictureFormat } from './formats';
import type { Size } from './geometry';
import { sameSize } from './geometry';
import { UPRIGHT } from './orientation';
import { Resampler } from './Resampler';
import type { Source } from './source';
import type { Bitmap, Layout, Workspace } from './Workspace';

/** A source's pixels: decoded once, drawn upright at any size. */
export class Picture {
  readonly size: Size;
  private readonly resampler: Resampler;
  private opaque?: boolean;

  private constructor(
    private readonly workspace: Workspace,
    private readonly source: Source,
    private readonly bitmap: Bitmap,
  ) {
    this.size = { width: bitmap.width, height: bitmap.height };
    this.resampler = new Resampler(workspace, bitmap);
  }

  static async decode(
    workspace: Workspace,
    source: Source,
    previewEdge = 0,
  ): Promise<Picture> {
    const { path } = source.chosenPicture
      ? await workspace.assemble('entry', source.chosenPicture)
      : source.file;
    try {
      return new Picture(
        workspace,
        source,
        await workspace.decode(path, source.orientation, previewEdge),
      );
    } catch (error) {
      // Every phone has these codecs, so it is the file that is at fault.
      if (
        errorCodeOf(error) === 'UNSUPPORTED_SOURCE' &&
        isPictureFormat(source.info.format)
      ) {
        throw damaged(`No decoder took this ${source.info.format}`);
      }
      throw error;
    }
  }

  async isOpaque(): Promise<boolean> {
    this.opaque ??=
      this.source.info.format === 'jpg' ||
      (await this.workspace.native.isOpaque(this.bitmap.handle));
    return this.opaque;
  }

  fitted(size: Size, fit: FitMode, background?: string): Promise<Bitmap> {
    return this.draw({
      size,
      placements: [fitPlacement(this.size, size, fit)],
      background,
    });
  }

  async draw(layout: Layout): Promise<Bitmap> {
    return (await this.isUnchangedBy(layout))
      ? this.bitmap
      : this.resampler.draw(layout);
  }

  /** Frees a drawing before the call ends. */
  async discard(drawing: Bitmap): Promise<void> {
    if (drawing !== this.bitmap) {
      await this.workspace.release(drawing);
    }
  }

  private async isUnchangedBy({
    size,
    placements,
    background = TRANSPARENT,
  }: Layout): Promise<boolean> {
    return (
      this.bitmap.orientation === UPRIGHT &&
      sameSize(size, this.size) &&
      placements.every(
        ({ from, to }) => sameSize(from, size) && sameSize(to, size),
      ) &&
      (background === TRANSPARENT || this.isOpaque())
    );
  }
}
