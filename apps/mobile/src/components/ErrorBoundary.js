import { Component } from 'react';
import { ErrorState } from './ErrorState.js';
import { Screen } from './Screen.js';

/** Reports a rendering error through `onError` and offers to render the children again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
