import { isRunningInExpoGo } from 'expo';

import { redrawWidget } from './widget';

/** Android starts the app's code, with no screen, when a widget is added or resized and after a reboot. */
export function registerWidgetTask(): void {
    if (isRunningInExpoGo()) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import can throw in Expo Go, and import() would come too late
    const library = require('react-native-android-widget') as typeof import('react-native-android-widget');
    library.registerWidgetTaskHandler(redrawWidget);
}
