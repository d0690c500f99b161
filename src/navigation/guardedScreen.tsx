import { useQuery } from '@tanstack/react-query';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ComponentType, type ReactNode } from 'react';

import { CrashGuard } from '@/components/CrashGuard';
import { Screen, ScreenScroll } from '@/components/Screen';
import { ErrorState, Loaded } from '@/components/States';

interface StandInProps {
    children: ReactNode;
}

function StandIn({ children }: StandInProps): ReactNode {
    const inner = use(BottomTabBarHeightContext) === undefined;
    return (
        <Screen inner={inner} title={inner ? '' : undefined}>
            <ScreenScroll>{children}</ScreenScroll>
        </Screen>
    );
}

/** A crash in the screen stays in the screen. */
export function guardedScreen<Props extends object>(Content: ComponentType<Props>): ComponentType<Props> {
    return function GuardedScreen(props: Props): ReactNode {
        return (
            <CrashGuard
                fallback={(error, retry) => (
                    <StandIn>
                        <ErrorState error={error} onRetry={retry} />
                    </StandIn>
                )}
            >
                <Content {...props} />
            </CrashGuard>
        );
    };
}

let lazyScreenCount = 0;

/** Also loads the screen's code when it is first opened. Not `React.lazy`, which holds its fallback for 300 ms. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
    const queryKey = ['screen', lazyScreenCount++];
    return guardedScreen(function LazyScreen(props: Props): ReactNode {
        const query = useQuery({ queryKey, queryFn: load, gcTime: Infinity });
        const Content = query.data;
        return Content ? (
            <Content {...props} />
        ) : (
            <StandIn>
                <Loaded query={query}>{() => null}</Loaded>
            </StandIn>
        );
    });
}
