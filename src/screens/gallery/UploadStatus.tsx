import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { UPLOAD_ICONS } from '@/constants/uploadIcons';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Standing } from '@/utils/uploadWords';

const WASHES = {
    queued: 'field',
    uploading: 'field',
    pending: 'cautionWash',
    hidden: 'cautionWash',
    approved: 'band',
    failed: 'dangerWash',
    rejected: 'dangerWash',
} as const;

export function UploadStatus({ state }: Pick<Standing, 'state'>): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    return (
        <Row gap={4} style={[styles.pill, { backgroundColor: colors[WASHES[state]] }]}>
            <Icon name={UPLOAD_ICONS[state]} size={16} />
            <AppText bold lowered size="caption" testID="upload-status">
                {t(`gallery.status.${state}`)}
            </AppText>
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    pill: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: SPACE.tight,
        paddingVertical: 2,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.sheet,
    },
}));
