import type { Rect, Size } from '../../engine/geometry';
import { clamp, overlap, projected, whole } from '../../engine/geometry';

export interface Point {
  x: number;
  y: number;
}

/** Grows the frame around a point, which keeps showing the same spot. */
export const zoomedAround = (
  frame: Rect,
  factor: number,
  focus: Point,
): Rect => ({
  x: focus.x + (frame.x - focus.x) * factor,
  y: focus.y + (frame.y - focus.y) * factor,
  width: frame.width * factor,
  height: frame.height * factor,
});

/** Centres a side that fits the room, and leaves no gap beside one that does not. */
export function confined(frame: Rect, room: Size): Rect {
  const start = (wanted: number, slack: number) =>
    slack >= 0 ? slack / 2 : clamp(wanted, slack, 0);
  return {
    ...frame,
    x: start(frame.x, room.width - frame.width),
    y: start(frame.y, room.height - frame.height),
  };
}

/** The whole pixels of a picture, lying at `place`, that cover what is visible. */
export function visibleRegion(
  picture: Size,
  place: Rect,
  visible: Rect,
): Rect | undefined {
  const exact = projected(visible, { from: place, to: whole(picture) });
  const x = Math.floor(exact.x);
  const y = Math.floor(exact.y);
  const covering = {
    x,
    y,
    width: Math.ceil(exact.x + exact.width) - x,
    height: Math.ceil(exact.y + exact.height) - y,
  };
  return overlap(covering, whole(picture)) ?? undefined;
}
