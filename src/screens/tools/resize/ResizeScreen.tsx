import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundChoice } from '../../../components/BackgroundChoice';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { TileGrid } from '../../../components/Tile';
import { TRANSPARENT, WHITE } from '../../../engine/colour';
import type { FitMode } from '../../../engine/fit';
import { FIT_MODES } from '../../../engine/fit';
import type { PictureFormat } from '../../../engine/formats';
import { usePrefs } from '../../../hooks/appContext';
import { useWholeNumber } from '../../../hooks/useWholeNumber';
import { dotted } from '../../../i18n/formats';
import type { PresetGroup, ResizePresetId } from '../../../jobs/presets';
import {
  MAX_CUSTOM_SIDE,
  PRESET_GROUPS,
  RESIZE_PRESET_IDS,
  RESIZE_PRESETS,
} from '../../../jobs/presets';
import type { ReadableImage } from '../../../stores/selectionStore';
import { formatLabel } from '../formatLabel';
import { ToolScreen } from '../ToolScreen';
import { useReadableImages } from '../useReadableImages';
import { PresetRail } from './PresetRail';
import { ResizeStage } from './ResizeStage';

const FIRST_PRESETS: Record<PresetGroup, ResizePresetId> = {
  video: 'video-thumb',
  social: 'ig-post',
  web: 'og',
};

/** Only its thumbnail tells for sure, and that may not have arrived. */
const mayBeTransparent = ({ info, thumbnail }: ReadableImage) =>
  thumbnail
    ? !thumbnail.opaque
    : info.format !== 'jpg' && info.format !== 'heic';

export function ResizeScreen() {
  const { t } = useTranslation();
  const { defaultQuality: quality, keepExif } = usePrefs(prefs => prefs);
  const images = useReadableImages();
  const [group, setGroup] = useState<PresetGroup | 'custom'>('social');
  const [presetIn, setPresetIn] = useState(FIRST_PRESETS);
  const [fitMode, setFitMode] = useState<FitMode>('cover');
  const [chosenFormat, setFormat] = useState<PictureFormat>();
  const [padding, setPadding] = useState(TRANSPARENT);
  const width = useWholeNumber(1080, MAX_CUSTOM_SIDE);
  const height = useWholeNumber(1080, MAX_CUSTOM_SIDE);

  const presetId = group === 'custom' ? null : presetIn[group];
  const preset = presetId && RESIZE_PRESETS[presetId];
  // Until the user chooses, nothing loses its transparency and no icon is a JPEG.
  const wantsPng = preset?.isIcon || images.some(mayBeTransparent);
  const targetFormat = chosenFormat ?? (wantsPng ? 'png' : 'jpg');
  const allowsTransparent = targetFormat !== 'jpg' && !preset?.opaque;
  const chosen = fitMode === 'contain' ? padding : TRANSPARENT;
  const bgColor = chosen === TRANSPARENT && !allowsTransparent ? WHITE : chosen;
  const custom = {
    customWidth: preset ? null : width.value,
    customHeight: preset ? null : height.value,
  };

  return (
    <ToolScreen
      request={{
        tool: 'resize',
        settings: {
          presetId,
          ...custom,
          fitMode,
          bgColor,
          targetFormat,
          quality,
          keepExif,
        },
      }}
      isValid={Boolean(preset) || (width.isValid && height.isValid)}
    >
      <ResizeStage
        target={preset ?? { width: width.value, height: height.value }}
        fit={fitMode}
        background={bgColor}
      />
      <Segmented
        label={t('resize.group')}
        values={[...PRESET_GROUPS, 'custom']}
        value={group}
        labelOf={one => t(`resize.groups.${one}`)}
        onChange={setGroup}
      />
      {presetId ? (
        <PresetRail
          key={group}
          presetIds={RESIZE_PRESET_IDS.filter(
            id => RESIZE_PRESETS[id].group === group,
          )}
          value={presetId}
          onChange={id => setPresetIn({ ...presetIn, [group]: id })}
        />
      ) : (
        <TileGrid>
          <Field label={t('resize.width')} unit="px" {...width.field} />
          <Field label={t('resize.height')} unit="px" {...height.field} />
        </TileGrid>
      )}
      <Section title={dotted(t('resize.fit'), t(`resize.fitHints.${fitMode}`))}>
        <Segmented
          label={t('resize.fit')}
          values={FIT_MODES}
          value={fitMode}
          labelOf={fit => t(`resize.fits.${fit}`)}
          onChange={setFitMode}
        />
      </Section>
      {fitMode === 'contain' && (
        <BackgroundChoice
          title={t('resize.background')}
          allowsTransparent={allowsTransparent}
          value={padding}
          onChange={setPadding}
        />
      )}
      <Section title={t('resize.format')}>
        <Segmented
          label={t('resize.format')}
          values={['png', 'jpg', 'webp']}
          value={targetFormat}
          labelOf={formatLabel}
          onChange={setFormat}
        />
      </Section>
    </ToolScreen>
  );
}
