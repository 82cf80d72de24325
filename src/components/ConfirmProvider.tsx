import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import type { Question } from '../hooks/useConfirm';
import { ConfirmContext } from '../hooks/useConfirm';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { metrics, themedStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Asked extends Question {
  resolve(answer: boolean): void;
  answer?: boolean;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [asked, setAsked] = useState<Asked>();
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => setAsked({ ...question, resolve })),
    [],
  );

  function reply(answer: boolean) {
    setAsked(asked && { ...asked, answer });
    // iOS cannot open a system sheet until this dialog has gone, so there the answer waits for that.
    if (Platform.OS !== 'ios') {
      asked?.resolve(answer);
    }
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={asked.title}
          visible={asked.answer === undefined}
          animationType={isMotionReduced ? 'none' : 'fade'}
          onRequestClose={() => reply(false)}
          onDismiss={() =>
            asked.answer !== undefined && asked.resolve(asked.answer)
          }
        >
          <ScrollView
            style={styles.scrim}
            contentContainerStyle={styles.centre}
          >
            <View style={styles.dialog}>
              <Text variant="heading" role="heading">
                {asked.title}
              </Text>
              <Text muted style={styles.message}>
                {asked.message}
              </Text>
              <Button
                label={asked.confirm}
                kind={asked.destructive ? 'destructive' : 'primary'}
                onPress={() => reply(true)}
              />
              <Button
                label={asked.cancel ?? t('common.cancel')}
                kind="secondary"
                onPress={() => reply(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: metrics.gap,
    padding: metrics.gutter,
    borderRadius: 24,
    backgroundColor: palette.solid,
  },
  message: { marginBottom: metrics.gap },
}));
