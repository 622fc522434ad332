import { Component } from 'react';

import DeadEnd from './DeadEnd.js';

/** Catches a failed render and offers a fresh start. `children` is a function of "has it crashed". */
export default class CrashBoundary extends Component {
  state = { isDown: false, hasCrashed: false };

  static getDerivedStateFromError() {
    return { isDown: true, hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.isDown) return this.props.children(this.state.hasCrashed);
    return (
      <DeadEnd
        icon="restart"
        title="Something went wrong"
        text="Everything that you saved is safe."
        action={{ title: 'Start again', onPress: () => this.setState({ isDown: false }) }}
      />
    );
  }
}
