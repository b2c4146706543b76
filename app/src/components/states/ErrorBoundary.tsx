import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: Error) => void;
}

/** Replaces a subtree that threw while rendering with a screen that can remount it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18n.t('common.states.crashTitle')}
          message={i18n.t('common.states.crashMessage')}
          action={{
            label: i18n.t('common.actions.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
