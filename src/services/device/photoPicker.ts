import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    type ImagePickerResult,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const urisOf = (result: ImagePickerResult): string[] => result.assets?.map((asset) => asset.uri) ?? [];

/** The system's library picker needs no permission, so only the camera's is asked for. */
export async function pickPictures(source: PhotoSource, most: number): Promise<string[] | 'refused'> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
    try {
        return urisOf(
            source === 'camera'
                ? await launchCameraAsync({ mediaTypes: 'images' })
                : await launchImageLibraryAsync({
                      mediaTypes: 'images',
                      allowsMultipleSelection: most > 1,
                      selectionLimit: most,
                  }),
        );
    } catch (error) {
        if (/permission/i.test(String(error))) return 'refused';
        throw error;
    }
}

/** Android may end the app while the camera is open; the picture then waits here. */
export async function recoverPictures(): Promise<string[]> {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
}
