import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
    children: ReactNode;
}

/** Mounts `children` in a background render, so that a large subtree does not delay the frame after a tap. */
export function DeferredMount({ children }: DeferredMountProps): ReactNode {
    const isMounted = useDeferredValue(true, false);
    return isMounted && children;
}
