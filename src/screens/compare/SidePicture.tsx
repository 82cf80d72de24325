import { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { CachedImage } from '../../components/CachedImage';
import { Checkerboard } from '../../components/Checkerboard';
import { placedAt } from '../../components/placedAt';
import type { Rect, Size } from '../../engine/geometry';
import { longEdge, overlap, projected, whole } from '../../engine/geometry';
import { usePreview } from '../../hooks/usePreview';
import { PREVIEW_EDGE } from '../../jobs/engineCalls';
import { stage } from '../../theme';
import type { Side } from './comparison';
import { visibleRegion } from './zoom';

const screenPixels = (points: number) =>
  PixelRatio.getPixelSizeForLayoutSize(points);

interface Props {
  side: Side;
  output: Size;
  /** Where the output lies in the room. */
  frame: Rect;
  room: Size;
}

/** One side of the comparison. Zoomed past its preview, it decodes the visible part in full. */
export function SidePicture({ side, output, frame, room }: Props) {
  const { place, visible, region } = useMemo(() => {
    const inFrame = projected(side.place, {
      from: whole(output),
      to: whole(frame),
    });
    const inRoom =
      overlap(whole(frame), { ...room, x: -frame.x, y: -frame.y }) ??
      whole(frame);
    return {
      place: inFrame,
      visible: inRoom,
      region: visibleRegion(side, inFrame, inRoom),
    };
  }, [side, output, frame, room]);

  const preview = usePreview(side.path, PREVIEW_EDGE);
  const lacksDetail =
    preview &&
    !side.isPreview &&
    preview.width < Math.min(side.width, screenPixels(place.width));
  const detail = usePreview(
    lacksDetail && region ? side.path : null,
    screenPixels(longEdge(visible)),
    region,
  );

  return (
    <View style={[placedAt(frame), styles.frame]}>
      {preview && (
        <>
          <View style={placedAt(visible)}>
            <Checkerboard />
          </View>
          <CachedImage
            path={preview.path}
            resizeMode="stretch"
            style={placedAt(place)}
          />
        </>
      )}
      {detail && region && (
        <View
          testID="detail"
          style={placedAt(projected(region, { from: whole(side), to: place }))}
        >
          {!detail.opaque && <Checkerboard />}
          <CachedImage
            path={detail.path}
            resizeMode="stretch"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: stage.ground },
});
