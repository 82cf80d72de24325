import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundChoice } from '../../../components/BackgroundChoice';
import { Card } from '../../../components/Card';
import { QualitySlider } from '../../../components/QualitySlider';
import { Section } from '../../../components/Section';
import { ChoiceCard, TileContent, TileGrid } from '../../../components/Tile';
import { WHITE } from '../../../engine/colour';
import type { OutputFormat } from '../../../engine/formats';
import {
  DEFAULT_ICO_SIZES,
  FORMATS,
  isLossy,
  OUTPUT_FORMATS,
} from '../../../engine/formats';
import { usePrefs } from '../../../hooks/appContext';
import { ToolScreen } from '../ToolScreen';
import { IconSizeChoice } from './IconSizeChoice';
import { SourceSummary } from './SourceSummary';

export function ConvertScreen() {
  const { t } = useTranslation();
  const { defaultQuality, keepExif } = usePrefs(prefs => prefs);
  const [targetFormat, setFormat] = useState<OutputFormat>('jpg');
  const [quality, setQuality] = useState(defaultQuality);
  const [icoSizes, setIcoSizes] = useState(DEFAULT_ICO_SIZES);
  const [bgColor, setBgColor] = useState(WHITE);
  const isIco = targetFormat === 'ico';

  return (
    <ToolScreen
      request={{
        tool: 'convert',
        settings: { targetFormat, quality, icoSizes, bgColor, keepExif },
      }}
      isValid={!isIco || icoSizes.length > 0}
    >
      <SourceSummary />
      <Section title={t('convert.format')}>
        <TileGrid role="radiogroup" aria-label={t('convert.format')}>
          {OUTPUT_FORMATS.map(format => (
            <ChoiceCard
              key={format}
              checked={format === targetFormat}
              onPress={() => setFormat(format)}
            >
              <TileContent
                title={FORMATS[format].label}
                hint={t(`convert.hints.${format}`)}
              />
            </ChoiceCard>
          ))}
        </TileGrid>
      </Section>
      {isLossy(targetFormat) && (
        <Card>
          <QualitySlider
            title={t('common.quality')}
            detail={t('convert.qualityHint')}
            value={quality}
            onChange={setQuality}
          />
        </Card>
      )}
      {isIco && <IconSizeChoice sizes={icoSizes} onChange={setIcoSizes} />}
      {(isIco || targetFormat === 'jpg') && (
        <BackgroundChoice
          title={t('convert.background')}
          allowsTransparent={isIco}
          value={bgColor}
          onChange={setBgColor}
        />
      )}
    </ToolScreen>
  );
}
