import {Component, type ReactNode} from 'react';
import CrashNotice from './CrashNotice';

type ErrorBoundaryProps = {children: ReactNode};

/** A restart resets it, because LaunchGate unmounts it while the stored data loads. */
class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? <CrashNotice /> : this.props.children;
  }
}

export default ErrorBoundary;
