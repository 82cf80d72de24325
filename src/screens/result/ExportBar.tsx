import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsCramped } from '../../hooks/screenRoom';
import type { Destination } from '../../jobs/exportFiles';
import { DESTINATIONS } from '../../jobs/exportFiles';
import type { JobItem } from '../../jobs/model';
import { metrics } from '../../theme';
import { DESTINATION_ICONS } from './destinationIcons';

interface Props {
  items: JobItem[];
  disabled: boolean;
  onExport(destination: Destination): void;
}

export function ExportBar({ items, disabled, onExport }: Props) {
  const { t } = useTranslation();
  const isStacked = useIsCramped();
  // Icons are files for a website, and most galleries refuse them.
  const main = items.some(item => item.outputFormat === 'ico')
    ? 'files'
    : 'gallery';
  const isSaved = items.every(item =>
    main === 'gallery' ? item.savedToGallery : item.exported,
  );
  const action = (destination: Destination) => ({
    label: t(`result.${destination}.${items.length > 1 ? 'all' : 'single'}`),
    disabled,
    onPress: () => onExport(destination),
  });
  return (
    <View style={styles.bar}>
      <Button
        {...action(main)}
        kind={isSaved ? 'secondary' : 'primary'}
        style={isStacked ? styles.wholeRow : styles.rest}
      />
      {DESTINATIONS.filter(destination => destination !== main).map(
        destination => (
          <IconButton
            key={destination}
            kind="outlined"
            icon={DESTINATION_ICONS[destination]}
            style={isStacked && styles.rest}
            {...action(destination)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  rest: { flex: 1 },
  wholeRow: { width: '100%' },
});
