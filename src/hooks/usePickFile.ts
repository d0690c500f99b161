import { useNavigation } from '@react-navigation/native';

import { pickFile } from '@/services/device/filePicker';

import { useSingleRun } from './useSingleRun';

export interface PickFileProps {
    onPress: () => void;
    /** True until the picked file has been copied to the cache. */
    busy: boolean;
}

/** Returns the props of a Button or ListRow that opens the file picker, then `screen` with the picked file. */
export function usePickFile(screen: 'Import' | 'Restore'): PickFileProps {
    const navigation = useNavigation();
    const { run, running } = useSingleRun(async () => {
        const file = await pickFile();
        if (file) navigation.navigate(screen, { file });
    });
    return { onPress: () => void run(), busy: running };
}
