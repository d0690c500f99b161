import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useWords } from '@/context/WordsContext';
import { usePickLog } from '@/hooks/usePickLog';

interface ImportRowProps {
    last?: boolean;
}

export function ImportRow({ last }: ImportRowProps): ReactNode {
    const { t } = useWords();
    const pickLog = usePickLog();
    return (
        <ListRow
            last={last}
            icon="grid-outline"
            label={t('import.title')}
            detail={t('import.hint')}
            onPress={pickLog}
            testID="import-pick"
        />
    );
}
