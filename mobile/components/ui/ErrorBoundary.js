import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { EmptyState } from './EmptyState.js';
import { Page } from './Page.js';

/** Shows a way on, in place of a blank screen, when drawing fails. React logs the error. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  recover = () => {
    this.props.onBack?.();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Your saved work is still on this device."
          action={{ title: this.props.onBack ? 'Go back' : 'Try again', onPress: this.recover }}
        />
      </Page>
    );
  }
}
