import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { currentWords } from '../i18n/useWords.ts';
import { Button, EmptyState, Screen } from '../kit/index.ts';

interface CrashGuardProps {
  onRestart(): void;
  children: ReactNode;
}

/** Replaces a screen that threw with a way to start again. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly restart = (): void => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { t } = currentWords();
    return (
      <Screen>
        <EmptyState glyph={Wrench} message={t('common.crashed')}>
          <Button label={t('common.restart')} onPress={this.restart} />
        </EmptyState>
      </Screen>
    );
  }
}
