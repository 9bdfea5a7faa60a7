import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

interface State {
  hasError: boolean;
}

/** Replaces a tree that failed to render. The retry mounts it afresh; the session is unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
