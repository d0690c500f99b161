import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useWords } from '@/context/WordsContext';
import { usePickFile } from '@/hooks/usePickFile';

interface ImportRowProps {
    last?: boolean;
}

export function ImportRow({ last }: ImportRowProps): ReactNode {
    const { t } = useWords();
    const pickFileProps = usePickFile('Import');
    return (
        <ListRow
            last={last}
            icon="grid-outline"
            label={t('import.title')}
            detail={t('import.hint')}
            {...pickFileProps}
            testID="import-pick"
        />
    );
}
