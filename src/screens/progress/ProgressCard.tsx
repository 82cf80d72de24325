import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAnnounce } from '../../hooks/useAnnounce';
import { useEased } from '../../hooks/useEased';
import { isUnfinished } from '../../jobs/itemState';
import type { Job } from '../../jobs/model';
import { themedStyles } from '../../theme';

export function ProgressCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = job.items.length;
  const done = job.items.filter(
    item => !isUnfinished(item) && item.skipReason !== 'cancelled',
  ).length;
  const doing = t(`progress.doing.${job.tool}`);
  const count = t('common.doneOf', { done, total });
  const width = useEased(done).interpolate({
    inputRange: [0, total],
    outputRange: ['3%', '100%'],
  });
  useAnnounce(count);
  return (
    <Card style={styles.card}>
      <Text variant="caption">{doing}</Text>
      <Text variant="title" role="heading">
        {count}
      </Text>
      <View
        role="progressbar"
        aria-label={doing}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <Animated.View style={[styles.fill, { width }]} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { marginTop: 8, padding: 24 },
  track: { marginTop: 12, borderRadius: 4, backgroundColor: palette.track },
  fill: { height: 8, borderRadius: 4, backgroundColor: palette.primary },
}));
