import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { Note, Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import type { LossyFormat } from '../../../engine/formats';
import { isPictureFormat } from '../../../engine/formats';
import { usePrefs, useSelection } from '../../../hooks/appContext';
import { useWholeNumber } from '../../../hooks/useWholeNumber';
import type { CompressPresetId } from '../../../jobs/presets';
import { COMPRESS_PRESETS, KILOBYTE } from '../../../jobs/presets';
import { isReadable } from '../../../stores/selectionStore';
import { formatLabel } from '../formatLabel';
import { ToolScreen } from '../ToolScreen';
import { useReadableImages } from '../useReadableImages';
import { EstimateSection } from './EstimateSection';
import { TargetChoice } from './TargetChoice';
import { useEstimates } from './useEstimates';

const MAX_CUSTOM_KILOBYTES = 1_000_000;

export function CompressScreen() {
  const { t } = useTranslation();
  const { keepExif, prefer } = usePrefs(prefs => prefs);
  const images = useReadableImages();
  const [first] = images;
  const firstIndex = useSelection(selection =>
    selection.images.findIndex(isReadable),
  );
  const [presetId, setPresetId] = useState<CompressPresetId>('email');
  const [format, setFormat] = useState<LossyFormat | 'keep'>('keep');
  const limit = useWholeNumber(1000, MAX_CUSTOM_KILOBYTES);

  const isValid = presetId !== 'custom' || limit.isValid;
  const targetBytes =
    presetId === 'custom'
      ? limit.value * KILOBYTE
      : COMPRESS_PRESETS[presetId].maxBytes;
  const chosenFormat = format === 'keep' ? null : format;
  const targetFormat = presetId === 'web' ? 'webp' : chosenFormat;
  const eitherWay = useMemo(
    () => ({ presetId, targetBytes, targetFormat, keepExif }),
    [presetId, targetBytes, targetFormat, keepExif],
  );
  const settings = { ...eitherWay, prefer };
  const { estimates, estimate } = useEstimates(first?.path, eitherWay);

  function takeHeadStart() {
    const outcome = first && estimates.take(first.path, settings);
    return outcome && { index: firstIndex, outcome };
  }

  const kept = format === 'keep' ? images.map(image => image.info.format) : [];
  return (
    <ToolScreen
      request={{ tool: 'compress', settings }}
      isValid={isValid}
      takeHeadStart={takeHeadStart}
    >
      <TargetChoice value={presetId} onChange={setPresetId} />
      {presetId === 'custom' && (
        <Field
          label={t('compress.limit')}
          unit={t('compress.limitUnit')}
          {...limit.field}
        />
      )}
      {presetId === 'web' ? (
        <Note>{t('compress.webNote')}</Note>
      ) : (
        <Section title={t('compress.format')}>
          <Segmented
            label={t('compress.format')}
            values={['keep', 'webp', 'jpg']}
            value={format}
            labelOf={one =>
              one === 'keep' ? t('compress.keepFormat') : formatLabel(one)
            }
            onChange={setFormat}
          />
          {!kept.every(isPictureFormat) && (
            <Note>{t('compress.unwritableNote')}</Note>
          )}
          {kept.includes('png') && <Note>{t('compress.pngNote')}</Note>}
        </Section>
      )}
      {first && isValid && (
        <EstimateSection
          image={first}
          estimate={estimate}
          hasTarget={targetBytes !== null}
        />
      )}
    </ToolScreen>
  );
}
