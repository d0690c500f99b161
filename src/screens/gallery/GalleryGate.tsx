import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { GalleryContext } from '@/context/GalleryContext';
import { useWords } from '@/context/WordsContext';
import { galleryQuery } from '@/hooks/galleryQuery';
import { isGalleryConfigured } from '@/services/gallery/config';

interface GalleryGateProps {
    inner?: boolean;
    children: ReactNode;
}

/** Gives its children the gallery once that has loaded, or says that this build has none. */
export function GalleryGate({ inner, children }: GalleryGateProps): ReactNode {
    const { t } = useWords();
    const query = useQuery({ ...galleryQuery, enabled: isGalleryConfigured() });
    if (query.data) return <GalleryContext value={query.data}>{children}</GalleryContext>;
    return (
        <Screen inner={inner} title={t('tabs.Gallery')}>
            <ScreenScroll>
                {isGalleryConfigured() ? (
                    <Loaded query={query}>{() => null}</Loaded>
                ) : (
                    <EmptyState
                        title={t('gallery.notAvailable')}
                        message={t('gallery.notAvailableHint')}
                        testID="gallery-off"
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
}
