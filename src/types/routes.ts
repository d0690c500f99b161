import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SpeciesId } from '@/constants/species';

import type { Day } from './diary';
import type { PickedFile } from './files';

export type GuideTopic = 'weight' | 'body' | 'diet' | 'vet';

export type TabRoutes = {
    Diary: undefined;
    Charts: undefined;
    Gallery: undefined;
    Guide: undefined;
    Settings: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    BirdForm: { birdId?: string } | undefined;
    /** Opens that day's entry, or a new one where the day has none. */
    EntryEditor: { birdId: string; date: Day; weigh?: boolean };
    Flock: undefined;
    History: { birdId: string };
    Export: { birdId?: string } | undefined;
    Import: { file: PickedFile };
    VetSummary: { birdId: string; from: Day; to: Day };
    Backup: undefined;
    Restore: { file: PickedFile };
    Species: { speciesId: SpeciesId };
    Article: { topic: GuideTopic };
    PhotoDetail: { postId: string };
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns our routes
        interface RootParamList extends StackRoutes {}
    }
}
