import { screen } from '@testing-library/react-native';

import { launchApp, settle, tap } from '@dev/jest/app';
import { setAppState } from '@dev/jest/phone';
import { seedBird } from '@dev/jest/seed';

import { registerWidgetTask } from './task';

const mockImported = jest.fn();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-widgets', () => mockImported('expo-widgets'));
jest.mock('@expo/ui/swift-ui', () => mockImported('@expo/ui'));
jest.mock('react-native-android-widget', () => mockImported('react-native-android-widget'));
jest.mock('@/services/reminder/notifications', () => mockImported('expo-notifications'));

test('in Expo Go the app runs without importing a library that would throw or warn there', async () => {
    registerWidgetTask();
    await seedBird();
    await launchApp();
    await tap('tab-settings', 'theme-green');
    await settle(() => setAppState('background'));
    expect(screen.getByTestId('theme-green')).toBeChecked();
    expect(mockImported.mock.calls).toEqual([]);
});
