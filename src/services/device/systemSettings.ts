import { Linking } from 'react-native';

/** False where the settings cannot be opened for the keeper. */
export function openSystemSettings(): Promise<boolean> {
    return Linking.openSettings().then(
        () => true,
        () => false,
    );
}
