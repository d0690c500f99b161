import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import { AppText } from './AppText';
import { DeferredMount } from './DeferredMount';
import { IconButton } from './IconButton';
import { Rise } from './Rise';
import { Row } from './Row';
import { Scrim } from './Scrim';

interface SheetProps {
    title: string;
    onClose: () => void;
    /** Stays above the scrolling content, as a search field does. The sheet then keeps its full height. */
    pinned?: ReactNode;
    /** For content other than ListRows, which bring their own padding. */
    padded?: boolean;
    children: ReactNode;
}

/** Open while it is rendered. */
export function Sheet({ title, onClose, pinned, padded, children }: SheetProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Scrim label={title} variant="sheet" onDismiss={onClose}>
            <DeferredMount>
                <Rise
                    distance={80}
                    style={[styles.sheet, { marginTop: top + SIZE.target }, pinned !== undefined && styles.tall]}
                >
                    <View style={styles.handle} />
                    <Row spread style={styles.header}>
                        <AppText bold lowered size="button" role="heading">
                            {title}
                        </AppText>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="sheet-close" />
                    </Row>
                    {pinned !== undefined && <View style={styles.padded}>{pinned}</View>}
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[padded && styles.padded, { paddingBottom: bottom + SPACE.cards }]}
                    >
                        {children}
                    </ScrollView>
                </Rise>
            </DeferredMount>
        </Scrim>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: SIZE.page,
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderBottomWidth: 0,
        borderTopStartRadius: RADIUS.sheet,
        borderTopEndRadius: RADIUS.sheet,
    },
    tall: { flex: 1 },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginTop: SPACE.tight,
        borderRadius: 2,
        backgroundColor: colors.rule,
    },
    header: { paddingStart: SPACE.inset, paddingEnd: 6, paddingBottom: 4 },
    padded: { paddingHorizontal: SPACE.inset, paddingBottom: SPACE.tight, gap: SPACE.fields },
}));
