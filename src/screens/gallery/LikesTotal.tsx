import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useLikeTally } from '@/hooks/useMyUploads';

import { RollingCount } from './RollingCount';

export function LikesTotal(): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    const { data: total } = useLikeTally();
    if (!total) return null;
    return (
        <Card title={t('gallery.totalLikes')}>
            <Row spread wraps>
                <Row accessible role="img" aria-label={t('gallery.likes', { count: total.likes })}>
                    <Icon name="heart" size={34} color={colors.heart} />
                    <RollingCount count={total.likes} size="title" testID="total-likes" />
                </Row>
                {total.likes > total.seen && (
                    <AppText bold color={colors.link} testID="new-likes">
                        {t('gallery.newLikes', { count: total.likes - total.seen })}
                    </AppText>
                )}
            </Row>
        </Card>
    );
}
