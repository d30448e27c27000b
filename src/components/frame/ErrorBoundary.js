import { Component } from 'react';
import ErrorScreen from './ErrorScreen.js';

/** Replaces a tree that threw with ErrorScreen. A restart mounts it again, with new stores. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return <ErrorScreen error={error} onRestart={() => this.setState({ error: null })} />;
  }
}
