import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView } from 'react-native';

import { OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { Answer, Question } from '@/context/MessageContext';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Rise } from './Rise';
import { Scrim } from './Scrim';

interface DialogProps {
    question: Question;
    onAnswer: (answer: Answer) => void;
}

export function Dialog({ question, onAnswer }: DialogProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const { title, message, yes, no = t('common.cancel'), destructive } = question;
    // The iOS keyboard is drawn above the overlay, and would cover the buttons.
    useEffect(() => {
        if (Platform.OS === 'ios') Keyboard.dismiss();
    }, []);
    return (
        <Scrim label={title} variant="dialog" onDismiss={() => onAnswer('dismissed')}>
            <Rise style={styles.dialog} testID="dialog" onAccessibilityEscape={() => onAnswer('dismissed')}>
                <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
                    <AppText bold size="button" role="heading">
                        {title}
                    </AppText>
                    {message !== undefined && <AppText style={styles.message}>{message}</AppText>}
                    <Button
                        label={yes}
                        kind={destructive ? 'danger' : 'primary'}
                        onPress={() => onAnswer('yes')}
                        testID="confirm-yes"
                    />
                    {no !== null && (
                        <Button label={no} kind="plain" onPress={() => onAnswer('no')} testID="confirm-no" />
                    )}
                </ScrollView>
            </Rise>
        </Scrim>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    dialog: {
        width: '88%',
        maxWidth: SIZE.form,
        maxHeight: '85%',
        flexShrink: 1,
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.sheet,
    },
    content: { padding: 20, gap: SPACE.tight },
    message: { marginBottom: SPACE.tight },
}));
