import { TabActions, type NavigationContainerRef } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { birdsQuery, useChooseBird } from '@/hooks/useBirds';
import type { StackRoutes } from '@/types/routes';
import { diaryLink, isDiaryLink } from '@/utils/diaryLink';

type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** These may hold something typed, or a job under way. They stay open, and Diary waits under them. */
const KEPT_OPEN: string[] = [
    'EntryEditor',
    'BirdForm',
    'Flock',
    'Import',
    'Backup',
    'Restore',
] satisfies (keyof StackRoutes)[];

function showDiary(navigation: Navigation): void {
    const routes = navigation.getRootState()?.routes ?? [];
    if (routes.some(({ name }) => KEPT_OPEN.includes(name))) {
        navigation.dispatch({ ...TabActions.jumpTo('Diary'), target: routes[0]?.state?.key });
    } else {
        navigation.navigate('Tabs', { screen: 'Diary' }, { pop: true });
    }
}

/** Answers the widget's link, whether it starts the app or finds it running. */
export function useDiaryLinks(navigation: Navigation): void {
    const client = useQueryClient();
    const chooseBird = useChooseBird();
    const follow = useEffectEvent((url: string | null | undefined): void => {
        if (!url || !isDiaryLink(url) || !navigation.isReady()) return;
        const bird = client.getQueryData(birdsQuery.queryKey)?.find(({ id }) => diaryLink(id) === url);
        if (bird) chooseBird(bird.id);
        showDiary(navigation);
    });

    useEffect(() => {
        void Linking.getInitialURL().then((url) => follow(url));
        const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
        return () => subscription.remove();
    }, []);
}
