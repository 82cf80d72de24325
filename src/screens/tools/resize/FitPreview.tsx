import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { CachedImage } from '../../../components/CachedImage';
import { Checkerboard } from '../../../components/Checkerboard';
import { placedAt } from '../../../components/placedAt';
import { TRANSPARENT } from '../../../engine/colour';
import type { FitMode } from '../../../engine/fit';
import { fitPlacement } from '../../../engine/fit';
import type { Size } from '../../../engine/geometry';
import { projected, whole } from '../../../engine/geometry';
import { usePreview } from '../../../hooks/usePreview';
import type { ReadableImage } from '../../../stores/selectionStore';
import { stage } from '../../../theme';

const STAGE_EDGE = 900;
const MARGIN = 10;

export interface FitPreviewProps {
  target: Size;
  fit: FitMode;
  background: string;
}

/** Draws with the engine's own rectangles, so a change of settings decodes nothing. */
export function FitPreview({
  image,
  room,
  target,
  fit,
  background,
}: FitPreviewProps & { image: ReadableImage; room: Size }) {
  const preview = usePreview(image.path, STAGE_EDGE) ?? image.thumbnail;
  const pictureInTarget = projected(
    whole(image.info),
    fitPlacement(image.info, target, fit),
  );
  // Cover also shows what it trims away.
  const shown = fit === 'cover' ? pictureInTarget : whole(target);
  const { to } = fitPlacement(
    shown,
    { width: room.width - 2 * MARGIN, height: room.height - 2 * MARGIN },
    'contain',
  );
  const onStage = {
    from: shown,
    to: { ...to, x: to.x + MARGIN, y: to.y + MARGIN },
  };
  const frame = projected(whole(target), onStage);
  const outside = `M0 0H${room.width}V${room.height}H0zM${frame.x} ${frame.y}h${frame.width}v${frame.height}H${frame.x}z`;

  return (
    <>
      <View style={[placedAt(onStage.to), { backgroundColor: background }]}>
        {background === TRANSPARENT && <Checkerboard />}
      </View>
      {preview && (
        <CachedImage
          path={preview.path}
          resizeMode="stretch"
          style={placedAt(projected(pictureInTarget, onStage))}
        />
      )}
      <Svg {...room} style={StyleSheet.absoluteFill}>
        <Path d={outside} fill={stage.dim} fillRule="evenodd" />
        <Rect
          testID="crop-frame"
          {...frame}
          fill="none"
          stroke={stage.ink}
          strokeWidth={2}
        />
      </Svg>
    </>
  );
}
