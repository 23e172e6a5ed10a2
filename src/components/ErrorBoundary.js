import { Component } from 'react';
import { View } from 'react-native';
import { tw } from '../utils/tw';
import Button from './Button';
import EmptyState from './EmptyState';

/** Shows a recovery screen when `children` throw while rendering, and passes the error to `onError`. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <View style={tw`flex-1 bg-background px-4`}>
        <EmptyState
          icon="cube-off-outline"
          title="Something went wrong"
          message="Your saved progress is still on this phone. Try again, and if this keeps happening, close the app and reopen it."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

export default ErrorBoundary;
