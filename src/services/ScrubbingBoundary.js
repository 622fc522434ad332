import { Component } from 'react';

import { scrubError } from './scrubError.js';

/**
 * React hands an error that no boundary caught straight to the native side, past the global
 * handler, and the crash that follows quotes its message. This lets it go on, scrubbed.
 */
export default class ScrubbingBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error: scrubError(error) };
  }

  render() {
    if (this.state.error) throw this.state.error;
    return this.props.children;
  }
}
