import { useNavigation } from '@react-navigation/native';

import { pickFile } from '@/services/device/filePicker';

import { useSingleRun } from './useSingleRun';

/** Opens the file picker, then the import's preview of what was picked. */
export function usePickLog(): () => void {
    const navigation = useNavigation();
    const { run } = useSingleRun(async () => {
        const file = await pickFile();
        if (file) navigation.navigate('Import', { file });
    });
    return () => void run();
}
