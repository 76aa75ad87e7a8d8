import { Component, type ReactNode } from "react";
import FailedPage from "./FailedPage";

interface CrashBoundaryProps {
    children: ReactNode;
}

interface CrashBoundaryState {
    hasCrashed: boolean;
}

/** Offers a fresh start where a fault in a screen would have left a blank page. */
export default class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
    state = { hasCrashed: false };

    static getDerivedStateFromError(): CrashBoundaryState {
        return { hasCrashed: true };
    }

    render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <FailedPage
                message="This screen couldn’t be shown. Your accounts aren’t affected."
                onRetry={() => this.setState({ hasCrashed: false })}
            />
        );
    }
}
