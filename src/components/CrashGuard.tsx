import { Component, type ReactNode } from 'react';

interface CrashGuardProps {
    fallback: (error: unknown, retry: () => void) => ReactNode;
    children: ReactNode;
}

interface CrashGuardState {
    crash: { error: unknown } | null;
}

/** Keeps a crash inside it from taking the rest of the app down. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
    override state: CrashGuardState = { crash: null };

    static getDerivedStateFromError(error: unknown): CrashGuardState {
        return { crash: { error } };
    }

    override render(): ReactNode {
        const { crash } = this.state;
        return crash ? this.props.fallback(crash.error, () => this.setState({ crash: null })) : this.props.children;
    }
}
