import { Component, type PropsWithChildren } from 'react';
import { Breakdown } from './Breakdown';

export class CrashGuard extends Component<
  PropsWithChildren,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Breakdown onRetry={() => this.setState({ crashed: false })} />;
  }
}
