import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Note, Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { TileGrid } from '../../../components/Tile';
import { sameSize } from '../../../engine/geometry';
import { PREFERENCES } from '../../../engine/types';
import { useFormats, usePrefs } from '../../../hooks/appContext';
import { dotted } from '../../../i18n/formats';
import type { ReadableImage } from '../../../stores/selectionStore';
import { EstimatePicture } from './EstimatePicture';
import { EstimateRow } from './EstimateRow';
import type { Estimate } from './useEstimates';

interface Props {
  image: ReadableImage;
  estimate: Estimate;
  hasTarget: boolean;
}

export function EstimateSection({ image, estimate, hasTarget }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { prefer, update } = usePrefs(prefs => prefs);
  const { pixels, look, errorCode } = estimate;
  const title = dotted(
    t('compress.estimateFor', { name: image.name }),
    formats.bytes(image.info.bytes),
  );

  if (pixels?.path && look?.path && !sameSize(pixels, look)) {
    const outputs = { pixels, look };
    return (
      <Section title={title}>
        <TileGrid role="radiogroup" aria-label={t('compress.prefer')}>
          {PREFERENCES.map(one => (
            <EstimatePicture
              key={one}
              title={t(`compress.preferences.${one}`)}
              output={outputs[one]}
              checked={one === prefer}
              onPress={() => update({ prefer: one })}
            />
          ))}
        </TileGrid>
        <Note>{t('compress.tight')}</Note>
      </Section>
    );
  }
  return (
    <>
      <Section title={title}>
        {errorCode ? (
          <Notice
            tint="red"
            message={formats.error(errorCode, image.info.format)}
          />
        ) : (
          <EstimateRow image={image} outcome={estimate[prefer]} />
        )}
      </Section>
      {hasTarget && (
        <Section title={t('compress.prefer')}>
          <Segmented
            label={t('compress.prefer')}
            values={PREFERENCES}
            value={prefer}
            labelOf={one => t(`compress.preferences.${one}`)}
            onChange={one => update({ prefer: one })}
          />
        </Section>
      )}
    </>
  );
}
