// Drives the whole app as a keeper would. Each step resolves once the app has answered it.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import type { Day } from '@/types/diary';

import { App } from '../../App';
import { disk, drain, restartServices } from './phone';
import { DateTimePickerAndroid } from './standIns/dateTimePicker';

type Element = ReturnType<typeof screen.getByTestId>;

const find = (target: string | Element): Element => (typeof target === 'string' ? screen.getByTestId(target) : target);

/** Makes a change from outside the screens, if one is given, and waits until the app has drawn all that follows. */
export async function settle(change?: () => unknown): Promise<void> {
    await act(async () => void (await change?.()));
    // A screen's code, its query and then its photos each wait for the render before them.
    for (let round = 0; round < 5; round++) await act(drain);
}

export async function launchApp({ url }: { url?: string } = {}): Promise<void> {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
    render(<App />);
    await settle();
}

/** The app gets no chance to tidy up. Variables at the top of its modules do live on, unlike on a phone. */
export async function killApp(): Promise<void> {
    disk.kill();
    screen.unmount();
    await restartServices();
}

export async function restartApp(): Promise<void> {
    await killApp();
    await launchApp();
}

/** Presses each in turn: a testID, or an element. */
export async function tap(...targets: (string | Element)[]): Promise<void> {
    for (const target of targets) {
        fireEvent.press(find(target));
        await settle();
    }
}

export async function typeInto(target: string | Element, text: string): Promise<void> {
    fireEvent.changeText(find(target), text);
    await settle();
}

/** Opens a field's system picker and chooses. On iOS the picker's testID is the field's plus `-picker`. */
export async function pickMoment(testID: string, moment: Date): Promise<void> {
    if (!screen.queryByTestId(`${testID}-picker`)) await tap(testID);
    const { onValueChange } =
        Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : find(`${testID}-picker`).props;
    await settle(() => void onValueChange({ nativeEvent: { timestamp: moment.getTime(), utcOffset: 0 } }, moment));
}

export function pickDay(testID: string, day: Day): Promise<void> {
    return pickMoment(testID, new Date(`${day}T12:00:00Z`));
}

export function pressAndroidBack(): Promise<void> {
    return settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
