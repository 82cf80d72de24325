import type { ReactNode } from 'react';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { TriangleAlertIcon } from './icons';
import { Screen } from './Screen';

function WayBack({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<Button label={t('errors.crash.action')} onPress={onPress} />}
    >
      <EmptyState
        icon={TriangleAlertIcon}
        tint="amber"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      />
    </Screen>
  );
}

/** After a render error, offers to mount its children afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? (
      <WayBack onPress={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
