import type { ComponentType } from 'react';

import { BirdFormScreen } from '@/screens/bird/BirdFormScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { EntryEditorScreen } from '@/screens/editor/EntryEditorScreen';
import type { StackProps, StackRoutes, TabRoutes } from '@/types/routes';

import { guardedScreen, lazyScreen } from './guardedScreen';

// Only what logging a bird needs is loaded at start.

/** In the tab bar's order. */
export const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
    Diary: guardedScreen(DiaryScreen),
    Charts: lazyScreen(() => import('./chartScreens').then((m) => m.ChartsScreen)),
    Gallery: lazyScreen(() => import('./galleryScreens').then((m) => m.GalleryScreen)),
    Guide: lazyScreen(() => import('./guideScreens').then((m) => m.GuideScreen)),
    Settings: lazyScreen(() => import('@/screens/settings/SettingsScreen').then((m) => m.SettingsScreen)),
};

export const STACK_SCREENS: { [Route in Exclude<keyof StackRoutes, 'Tabs'>]: ComponentType<StackProps<Route>> } = {
    History: lazyScreen(() => import('@/screens/history/HistoryScreen').then((m) => m.HistoryScreen)),
    Backup: lazyScreen(() => import('./backupScreens').then((m) => m.BackupScreen)),
    Restore: lazyScreen(() => import('./backupScreens').then((m) => m.RestoreScreen)),
    Export: lazyScreen(() => import('./csvScreens').then((m) => m.ExportScreen)),
    Import: lazyScreen(() => import('./csvScreens').then((m) => m.ImportScreen)),
    BirdForm: guardedScreen(BirdFormScreen),
    EntryEditor: guardedScreen(EntryEditorScreen),
    Flock: lazyScreen(() => import('@/screens/flock/FlockScreen').then((m) => m.FlockScreen)),
    PhotoDetail: lazyScreen(() => import('./galleryScreens').then((m) => m.PhotoDetailScreen)),
    Species: lazyScreen(() => import('./guideScreens').then((m) => m.SpeciesScreen)),
    Article: lazyScreen(() => import('./guideScreens').then((m) => m.ArticleScreen)),
    VetSummary: lazyScreen(() => import('./chartScreens').then((m) => m.VetSummaryScreen)),
};
