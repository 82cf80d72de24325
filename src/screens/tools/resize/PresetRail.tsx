import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rail } from '../../../components/Rail';
import { ChoiceCard, TileContent } from '../../../components/Tile';
import type { Size } from '../../../engine/geometry';
import { shrunkTo } from '../../../engine/geometry';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { dimensions } from '../../../i18n/formats';
import type { ResizePresetId } from '../../../jobs/presets';
import { RESIZE_PRESETS } from '../../../jobs/presets';
import { MAX_FONT_SCALE, metrics, usePalette } from '../../../theme';

const SHAPE_EDGE = 26;
const MIN_TILE_WIDTH = 134;
/** How much of a further column shows, as a sign that there is more. */
const PEEK = 26;

function Shape({ size, checked }: { size: Size; checked: boolean }) {
  const { primary, outline } = usePalette();
  return (
    <View style={styles.shapeSlot}>
      <View
        style={[
          styles.shape,
          shrunkTo(size, SHAPE_EDGE),
          { borderColor: checked ? primary : outline },
        ]}
      />
    </View>
  );
}

interface Props {
  presetIds: ResizePresetId[];
  value: ResizePresetId;
  onChange(presetId: ResizePresetId): void;
}

/** Two rows that scroll sideways, so that a long list never pushes Fit and Format away. */
export function PresetRail({ presetIds, value, onChange }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [page, onLayout] = useMeasuredSize();
  const columns = Array.from(
    { length: Math.ceil(presetIds.length / 2) },
    (_, i) => presetIds.slice(2 * i, 2 * i + 2),
  );
  const room = (page?.width ?? 0) - (columns.length > 2 ? PEEK : 0);
  const width = Math.max(
    (room - metrics.gap) / 2,
    MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
  );
  return (
    <View onLayout={onLayout}>
      <Rail role="radiogroup" aria-label={t('resize.size')}>
        {columns.map(column => (
          <View key={column[0]} style={[styles.column, { width }]}>
            {column.map(id => {
              const preset = RESIZE_PRESETS[id];
              return (
                <ChoiceCard
                  key={id}
                  isFlat
                  checked={id === value}
                  onPress={() => onChange(id)}
                  style={styles.tile}
                >
                  <TileContent
                    leading={<Shape size={preset} checked={id === value} />}
                    title={t(`resize.presets.${id}`)}
                    hint={
                      preset.multiSizes
                        ? `${preset.multiSizes.join(', ')} px`
                        : dimensions(preset)
                    }
                  />
                </ChoiceCard>
              );
            })}
          </View>
        ))}
      </Rail>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: metrics.gap },
  // Room for a two-line name, so that the rows stay level.
  tile: { minHeight: 81 },
  shapeSlot: { width: SHAPE_EDGE, alignItems: 'center' },
  shape: { borderWidth: 2, borderRadius: 4 },
});
