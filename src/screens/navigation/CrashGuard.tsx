import { Component, type ReactNode } from 'react';

import { Halt } from './Halt';

interface Props {
  children: ReactNode;
  /** Clears whatever stored state could be the cause, without losing any work. */
  onReset(): Promise<void>;
}

export class CrashGuard extends Component<Props, { crashed: boolean; retried: boolean }> {
  override state = { crashed: false, retried: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  private retry = () => this.setState({ crashed: false, retried: true });

  private reset = () => this.props.onReset().finally(this.retry);

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Halt
        title="Something went wrong"
        message="Your finished work is safe."
        actions={[
          { label: 'Back to the start', icon: 'home-outline', onPress: this.retry },
          ...(this.state.retried ? [{ label: 'Download my data again', onPress: this.reset }] : []),
        ]}
      />
    );
  }
}
