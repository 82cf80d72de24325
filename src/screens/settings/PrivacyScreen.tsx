import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import {
  EyeOffIcon,
  HardDriveIcon,
  MapPinOffIcon,
  WifiOffIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

const PROMISES = [
  { name: 'offline', icon: WifiOffIcon, tint: 'green' },
  { name: 'tracking', icon: EyeOffIcon, tint: 'blue' },
  { name: 'metadata', icon: MapPinOffIcon, tint: 'violet' },
  { name: 'storage', icon: HardDriveIcon, tint: 'amber' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<HeaderCard title={t('settings.privacy.title')} />}>
      {PROMISES.map(({ name, ...emblem }) => (
        <Card key={name} accessible tabIndex={0}>
          <Row
            leading={<IconTile {...emblem} />}
            title={t(`settings.privacy.${name}.title`)}
          />
          <Text muted style={styles.text}>
            {t(`settings.privacy.${name}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -4, paddingHorizontal: 14, paddingBottom: 16 },
});
