import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../locales';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Runs before the children are mounted anew. */
  onRecover: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly recover = (): void => {
    this.props.onRecover();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page p-4">
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title={i18n.t('common.crash.title')}
          hint={i18n.t('common.crash.message')}
        >
          <Button label={i18n.t('common.crash.action')} onPress={this.recover} />
        </EmptyState>
      </View>
    );
  }
}
