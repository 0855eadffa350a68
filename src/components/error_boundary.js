import {Component} from 'react';
import {CrashView} from './editor/crash_view';

/** Replaces children after a rendering error. The stores, and unsaved text, survive. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
