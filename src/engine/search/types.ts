import type { Size } from '../geometry';

export interface Encoded {
  bytes: number;
}

/** A cheap guess at the bytes of a full-size encode. */
export type Estimator = (quality: number) => Promise<number>;

/** All that the size search knows of a picture. */
export interface Encoder<Result extends Encoded> {
  encode(size: Size, quality: number): Promise<Result>;
  /** Null where full-size encodes are cheap enough. */
  estimatorFor(size: Size): Estimator | null;
  /** By what share an estimate may be too high, once a real encode has corrected it. */
  doubt: { atNextQuality: number; elsewhere: number };
}
