import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

type CrashBoundaryProps = { children: ReactNode };

/** Keeps a crash inside the screen that had it. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Apology onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
