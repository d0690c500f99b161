import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { DraftPlace } from '@/services/diary/drafts';
import type { StackRoutes, TabRoutes } from '@/types/routes';

import { useDiaryLinks } from './links';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const listScreenEntries = <Name extends string>(screens: Record<Name, unknown>): [Name, ComponentType][] =>
    Object.entries(screens) as [Name, ComponentType][];

function Tabs(): ReactNode {
    return (
        <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            {listScreenEntries(TAB_SCREENS).map(([name, component]) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
}

interface AppNavigatorProps {
    /** An entry that was being written when the app was last ended. It is opened again. */
    draft: DraftPlace | null;
}

export function AppNavigator({ draft }: AppNavigatorProps): ReactNode {
    const { colors, dark, isRtl } = useTheme();
    const reducedMotion = useReducedMotion();
    const navigation = useNavigationContainerRef();
    useDiaryLinks(navigation);
    const theme = useMemo(
        () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
        [dark, colors.page],
    );
    return (
        <NavigationContainer
            ref={navigation}
            theme={theme}
            direction={isRtl ? 'rtl' : 'ltr'}
            documentTitle={{ enabled: false }}
            onReady={() => draft && navigation.navigate('EntryEditor', draft)}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                {listScreenEntries(STACK_SCREENS).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
