import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card, useCardStyles } from '../../components/Card';
import { Rail } from '../../components/Rail';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useJobs } from '../../hooks/appContext';
import { isActive, thumbnailOf } from '../../jobs/jobState';
import { metrics } from '../../theme';

const RECENT_JOBS = 5;

interface Props {
  onOpen(jobId: string): void;
  onSeeAll(): void;
}

export function RecentJobs({ onOpen, onSeeAll }: Props) {
  const { t } = useTranslation();
  const { card, flat } = useCardStyles();
  const recent = useJobs(
    useShallow(({ jobs }) =>
      jobs.filter(job => !isActive(job)).slice(0, RECENT_JOBS),
    ),
  );
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label">{t('home.recent')}</Text>
        {recent.length > 0 && (
          <TextButton label={t('home.seeAll')} onPress={onSeeAll} />
        )}
      </View>
      {recent.length === 0 ? (
        <Card style={styles.empty}>
          <Thumbnail />
          <Text muted centred>
            {t('home.noRecent')}
          </Text>
        </Card>
      ) : (
        <Rail>
          {recent.map(job => (
            <Touchable
              key={job.id}
              style={[card, flat, styles.job]}
              onPress={() => onOpen(job.id)}
            >
              <Thumbnail
                broken
                path={thumbnailOf(job)}
                style={styles.picture}
              />
              <View style={styles.caption}>
                <Text variant="strong">{t(`common.tools.${job.tool}`)}</Text>
                <Text variant="caption">
                  {t('common.images', { count: job.items.length })}
                </Text>
              </View>
            </Touchable>
          ))}
        </Rail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: metrics.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  empty: { alignItems: 'center', gap: metrics.gap, padding: metrics.gutter },
  job: { padding: 6 },
  picture: { width: 'auto', minWidth: 92, height: 92 },
  caption: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: 2 },
});
