import { useTranslation } from 'react-i18next';
import app from '../../../app.json';
import { CardList } from '../../components/CardList';
import { HeaderCard } from '../../components/HeaderCard';
import {
  GaugeIcon,
  HardDriveIcon,
  LanguagesIcon,
  MapPinOffIcon,
  ScrollTextIcon,
  ShieldCheckIcon,
  VibrateIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { QualitySlider } from '../../components/QualitySlider';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormats, usePrefs } from '../../hooks/appContext';
import { useCachedFiles } from '../../hooks/useCachedFiles';
import type { ScreenProps } from '../../navigation/routes';
import { LinkRow, SwitchRow } from './SettingRows';
import { useLanguageName } from './useLanguageName';

export function SettingsScreen({ navigation }: ScreenProps<'settings'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const languageName = useLanguageName();
  const { update, ...prefs } = usePrefs(state => state);
  const cached = useCachedFiles('');
  const cachedBytes = [...(cached?.values() ?? [])].reduce(
    (sum, bytes) => sum + bytes,
    0,
  );

  return (
    <Screen header={<HeaderCard title={t('settings.title')} />}>
      {prefs.saveFailed && (
        <Notice tint="amber" message={t('settings.notSaved')} />
      )}
      <Section title={t('settings.sections.images')}>
        <CardList>
          <QualitySlider
            leading={<IconTile icon={GaugeIcon} tint="blue" />}
            title={t('settings.quality.title')}
            detail={t('settings.quality.hint')}
            value={prefs.defaultQuality}
            onChange={defaultQuality => update({ defaultQuality })}
          />
          <SwitchRow
            icon={MapPinOffIcon}
            tint="violet"
            title={t('settings.exif.title')}
            detail={t(
              prefs.keepExif ? 'settings.exif.on' : 'settings.exif.off',
            )}
            value={prefs.keepExif}
            onChange={keepExif => update({ keepExif })}
          />
        </CardList>
      </Section>
      <Section title={t('settings.sections.app')}>
        <CardList>
          <SwitchRow
            icon={VibrateIcon}
            tint="green"
            title={t('settings.haptics')}
            value={prefs.haptics}
            onChange={haptics => update({ haptics })}
          />
          <LinkRow
            icon={LanguagesIcon}
            tint="blue"
            title={t('settings.language.title')}
            detail={languageName(prefs.locale)}
            onPress={() => navigation.navigate('language')}
          />
          <LinkRow
            icon={HardDriveIcon}
            tint="amber"
            title={t('settings.cache.title')}
            detail={
              cached &&
              t('settings.cache.used', { size: formats.bytes(cachedBytes) })
            }
            onPress={() => navigation.navigate('history')}
          />
        </CardList>
      </Section>
      <Section title={t('settings.sections.about')}>
        <CardList>
          <LinkRow
            icon={ShieldCheckIcon}
            tint="green"
            title={t('settings.privacy.title')}
            detail={t('settings.privacy.hint')}
            onPress={() => navigation.navigate('privacy')}
          />
          <LinkRow
            icon={ScrollTextIcon}
            tint="violet"
            title={t('settings.licences')}
            onPress={() => navigation.navigate('licences')}
          />
        </CardList>
      </Section>
      <Text
        variant="caption"
        centred
      >{`${app.displayName} ${app.version}`}</Text>
    </Screen>
  );
}
