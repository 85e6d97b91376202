import { Component } from 'react';
import { EmptyState } from './kit';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        action={{ title: 'Try again', onPress: () => this.setState({ failed: false }) }}
        style={{ flex: 1, justifyContent: 'center' }}
      >
        This screen could not be shown. A ride under way is not affected.
      </EmptyState>
    );
  }
}
