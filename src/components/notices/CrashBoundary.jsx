import { Component } from 'react';
import { logError } from '../../utils/logError';
import { CrashScreen } from './CrashScreen';

/** Replaces its children after a render error. Retry mounts them again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    logError('render', error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
