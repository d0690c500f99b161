import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useWords } from '@/context/WordsContext';
import { useSingleRun } from '@/hooks/useSingleRun';
import { pickFile } from '@/services/device/filePicker';

interface ImportRowProps {
    last?: boolean;
}

export function ImportRow({ last }: ImportRowProps): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const pick = useSingleRun(async () => {
        const file = await pickFile();
        if (file) navigation.navigate('Import', { file });
    });
    return (
        <ListRow
            last={last}
            icon="grid-outline"
            label={t('import.title')}
            detail={t('import.hint')}
            onPress={() => void pick.run()}
            testID="import-pick"
        />
    );
}
