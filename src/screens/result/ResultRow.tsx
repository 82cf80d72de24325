import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RepeatIcon } from '../../components/icons';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import type { JobItem } from '../../jobs/model';
import { themedStyles } from '../../theme';
import { ItemFacts } from './ItemFacts';

interface Props {
  item: JobItem;
  isGone: boolean;
  isBusy: boolean;
  /** Absent when there is no other output to choose instead. */
  onChoose?(): void;
  /** Given to the chosen row only. */
  actions: ReactNode;
  onSwitchToWebp(): void;
}

export function ResultRow({
  item,
  isGone,
  isBusy,
  onChoose,
  actions,
  onSwitchToWebp,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpen = Boolean(actions);
  const facts = <ItemFacts item={item} isGone={isGone} />;
  return (
    <View style={isOpen && styles.open}>
      {onChoose ? (
        <Touchable aria-expanded={isOpen} onPress={onChoose}>
          {facts}
        </Touchable>
      ) : (
        facts
      )}
      {item.warning === 'TRY_WEBP' && !item.sourceIsPreview && (
        <TextButton
          icon={RepeatIcon}
          label={t('result.useWebp')}
          style={styles.suggestion}
          disabled={isBusy}
          onPress={onSwitchToWebp}
        />
      )}
      {actions}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  open: { backgroundColor: palette.selected },
  suggestion: { alignSelf: 'flex-start', marginTop: -8, marginHorizontal: 14 },
}));
