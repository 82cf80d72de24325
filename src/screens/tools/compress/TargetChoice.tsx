import { useTranslation } from 'react-i18next';
import {
  GlobeIcon,
  MailIcon,
  MessageCircleIcon,
  SlidersHorizontalIcon,
} from '../../../components/icons';
import { ChoiceCard, TileContent, TileGrid } from '../../../components/Tile';
import { useFormats } from '../../../hooks/appContext';
import type { CompressPresetId } from '../../../jobs/presets';
import { COMPRESS_PRESET_IDS, COMPRESS_PRESETS } from '../../../jobs/presets';
import { usePalette } from '../../../theme';

const ICONS = {
  email: MailIcon,
  messaging: MessageCircleIcon,
  web: GlobeIcon,
  custom: SlidersHorizontalIcon,
};

interface Props {
  value: CompressPresetId;
  onChange(presetId: CompressPresetId): void;
}

export function TargetChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { primary, secondary } = usePalette();

  function hintFor(id: CompressPresetId): string {
    const { maxBytes } = COMPRESS_PRESETS[id];
    if (maxBytes) {
      return t('compress.under', { size: formats.bytes(maxBytes) });
    }
    return t(id === 'web' ? 'compress.automatic' : 'compress.ownLimit');
  }

  return (
    <TileGrid role="radiogroup" aria-label={t('compress.target')}>
      {COMPRESS_PRESET_IDS.map(id => {
        const PresetIcon = ICONS[id];
        return (
          <ChoiceCard
            key={id}
            checked={id === value}
            onPress={() => onChange(id)}
          >
            <TileContent
              leading={
                <PresetIcon
                  size={20}
                  color={id === value ? primary : secondary}
                />
              }
              title={t(`compress.presets.${id}`)}
              hint={hintFor(id)}
            />
          </ChoiceCard>
        );
      })}
    </TileGrid>
  );
}
