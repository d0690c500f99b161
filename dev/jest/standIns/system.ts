// React Native's preset mocks these modules, but drops their listeners.
import { EventEmitter } from 'node:events';
import { AppState, Dimensions, Linking, useColorScheme, type AppStateStatus } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);

function addEventListener(type: string, listener: () => void): { remove: () => void } {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
}

Object.assign(AppState, { addEventListener });
Object.assign(Linking, { addEventListener });

export function setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    events.emit('change', state);
}

export function sendLink(url: string): void {
    events.emit('url', { url });
}

/** Set it before the app is launched. */
export function setDisplay({ width = 390, height = 844, fontScale = 1, dark = false } = {}): void {
    const size = { width, height, fontScale, scale: 3 };
    Dimensions.set({ window: size, screen: size });
    jest.mocked(useColorScheme).mockReturnValue(dark ? 'dark' : 'light');
}

export function resetSystem(): void {
    AppState.currentState = 'active';
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    jest.mocked(Linking.openSettings).mockResolvedValue();
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    setDisplay();
}
