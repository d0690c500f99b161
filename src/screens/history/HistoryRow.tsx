import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DiaryPhoto } from '@/components/DiaryPhoto';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Day } from '@/types/diary';
import type { HistoryItem } from '@/types/history';

import { describeItem, marksOf } from './marks';
import { MarkTag } from './MarkTag';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
    item: HistoryItem;
    onOpen: (date: Day) => void;
    onDelete: (date: Day) => Promise<unknown>;
}

export const HistoryRow = memo(function HistoryRow({ item, onOpen, onDelete }: HistoryRowProps): ReactNode {
    const styles = useStyles();
    const words = useWords();
    const marks = marksOf(item);
    const remove = (): Promise<unknown> => onDelete(item.date);
    return (
        <SwipeToDelete onDelete={remove}>
            <Tappable
                dims={false}
                label={describeItem(item, words)}
                onPress={() => onOpen(item.date)}
                accessibilityActions={[{ name: 'delete', label: words.t('common.delete') }]}
                onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
                testID="history-row"
            >
                {(pressed) => (
                    <View style={[styles.card, pressed && styles.pressed]}>
                        {item.photoFile !== null && <DiaryPhoto file={item.photoFile} style={styles.photo} />}
                        <View style={styles.facts}>
                            <Row spread wraps style={styles.heading}>
                                <AppText bold>{words.day(item.date, 'weekday')}</AppText>
                                <Weight item={item} />
                            </Row>
                            {marks.length > 0 && (
                                <Row wraps gap={5}>
                                    {marks.map((mark) => (
                                        <MarkTag key={mark.label} mark={mark} />
                                    ))}
                                </Row>
                            )}
                            {item.excerpt !== '' && (
                                <AppText quiet size="caption" numberOfLines={2}>
                                    {item.excerpt.replace(/\s+/g, ' ')}
                                </AppText>
                            )}
                        </View>
                    </View>
                )}
            </Tappable>
        </SwipeToDelete>
    );
});

function Weight({ item: { weightTenths, warning } }: Pick<HistoryRowProps, 'item'>): ReactNode {
    const { colors } = useTheme();
    const { t, weight } = useWords();
    if (weightTenths === null) {
        return (
            <AppText quiet lowered size="caption">
                {t('common.notWeighed')}
            </AppText>
        );
    }
    if (!warning) return <AppText size="label">{weight(weightTenths)}</AppText>;
    const color = warning === 'vet' ? colors.danger : colors.caution;
    return (
        <Row gap={4} testID="history-warned">
            <Icon name={warning === 'vet' ? 'warning' : 'eye'} size={18} color={color} />
            <AppText bold size="label" color={color}>
                {weight(weightTenths)}
            </AppText>
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        gap: SPACE.fields,
        padding: SPACE.fields,
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
    },
    pressed: { backgroundColor: colors.accentWash },
    photo: { width: 56, height: 56 },
    facts: { flex: 1, gap: 6 },
    heading: { rowGap: 0 },
}));
