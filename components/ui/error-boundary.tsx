import { Component, type ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

type ErrorBoundaryProps = {
  children: ReactNode;
};

type ErrorBoundaryState = {
  hasError: boolean;
};

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <EmptyState
          icons={['wifi-outline', 'construct-outline', 'refresh-outline']}
          title="Something went wrong"
          message="This screen couldn’t be shown. Your hotspot, limits and schedules aren’t affected."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
