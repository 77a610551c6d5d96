import { Component } from 'react';

import RestartScreen from '../../screens/RestartScreen';

class ErrorBoundary extends Component {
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
      <RestartScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone. Restart Thermoroll to carry on."
      />
    );
  }
}

export default ErrorBoundary;
