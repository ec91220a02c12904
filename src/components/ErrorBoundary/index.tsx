import {Component, type ReactNode} from 'react'

interface Props {
  renderFallback: (reset: () => void) => ReactNode
  children: ReactNode
}

interface State {
  hasError: boolean
}

/** Catches a render error. It reports nothing, since an error's props can hold health values. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false}

  static getDerivedStateFromError(): State {
    return {hasError: true}
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return this.props.renderFallback(() => this.setState({hasError: false}))
  }
}
