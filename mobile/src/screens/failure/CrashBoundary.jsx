import { Component } from 'react';
import { FailureScreen } from './FailureScreen';

export class CrashBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.hasCrashed ? (
            <FailureScreen onRetry={() => this.setState({ hasCrashed: false })} />
        ) : (
            this.props.children
        );
    }
}
