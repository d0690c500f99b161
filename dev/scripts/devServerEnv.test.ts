import { getDevServerEnv } from './devServerEnv';

test('in a terminal, headless mode is off so that Expo prints the QR code', () => {
    expect(getDevServerEnv(true).EXPO_UNSTABLE_HEADLESS).toBe('0');
});
