import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import {
  HistoryIcon,
  SettingsIcon,
  ShieldCheckIcon,
} from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { RecentJobs } from './RecentJobs';
import { ToolCard } from './ToolCard';

const TOOLS = ['convert', 'resize', 'compress'] as const;

export function HomeScreen({ navigation }: ScreenProps<'home'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.masthead}>
        <View style={styles.titleRow}>
          <Text
            variant="title"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {app.displayName}
          </Text>
          <IconButton
            kind="card"
            label={t('history.title')}
            icon={HistoryIcon}
            onPress={() => navigation.navigate('history')}
          />
          <IconButton
            kind="card"
            label={t('settings.title')}
            icon={SettingsIcon}
            onPress={() => navigation.navigate('settings')}
          />
        </View>
        <Text muted>{t('home.tagline')}</Text>
      </View>
      <View style={styles.promise}>
        <Badge tint="green" icon={ShieldCheckIcon} label={t('home.promise')} />
      </View>
      {TOOLS.map(tool => (
        <ToolCard
          key={tool}
          tool={tool}
          onPress={() => navigation.navigate('picker', { tool })}
        />
      ))}
      <RecentJobs
        onOpen={jobId => navigation.navigate('result', { jobId })}
        onSeeAll={() => navigation.navigate('history')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: 4, marginTop: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  title: { flexGrow: 1 },
  promise: { alignItems: 'flex-start' },
});
