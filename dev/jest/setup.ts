import { timeoutManager } from '@tanstack/react-query';

import { failOnConsoleErrors } from './consoleErrors';
import { newPhone, sql } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    notificationAsync: jest.fn(async () => undefined),
    selectionAsync: jest.fn(async () => undefined),
}));

// Unused queries are kept for minutes, and Jest would wait for their timers.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref()),
    setInterval: (callback, delay) => Number(setInterval(callback, delay).unref()),
    clearTimeout: (id) => clearTimeout(id),
    clearInterval: (id) => clearInterval(id),
});

// Loading SQLite is the one step that takes real time, which `drain` would not wait for.
beforeAll(() => sql('SELECT 1'));
beforeEach(newPhone);
afterAll(() => void jest.useRealTimers());
failOnConsoleErrors();
