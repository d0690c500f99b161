import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useMessages } from '@/context/MessageContext';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { galleryQuery } from '@/hooks/galleryQuery';
import { useSingleRun } from '@/hooks/useSingleRun';
import { isGalleryConfigured } from '@/services/gallery/config';

interface DeleteGalleryDataRowProps {
    last?: boolean;
}

export function DeleteGalleryDataRow({ last }: DeleteGalleryDataRowProps): ReactNode {
    const client = useQueryClient();
    const { colors } = useTheme();
    const { t } = useWords();
    const { ask, toast } = useMessages();
    const { run, running } = useSingleRun(async () => {
        const answer = await ask({
            title: t('gallery.erase.title'),
            message: t('gallery.erase.message'),
            yes: t('common.delete'),
            destructive: true,
        });
        if (answer !== 'yes') return;
        await (await client.ensureQueryData(galleryQuery)).deleteMyData();
        toast(t('gallery.erase.done'));
    });
    if (!isGalleryConfigured()) return null;
    return (
        <ListRow
            destructive
            last={last}
            icon="trash-outline"
            label={t('gallery.erase.title')}
            aria-busy={running}
            trailing={running ? <ActivityIndicator aria-hidden color={colors.danger} /> : null}
            onPress={run}
            testID="delete-gallery-data"
        />
    );
}
