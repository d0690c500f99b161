import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useGutter, usePageStyle } from '@/hooks/usePageStyle';

import { AppText } from './AppText';
import { Backdrop, type BackdropProps } from './Backdrop';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenProps extends BackdropProps {
    title?: string;
    /** Under the title, as typed: often the bird's name. */
    subtitle?: string;
    /** For a title that is a name. */
    keepCase?: boolean;
    /** An inner screen has a back button and a smaller title. */
    inner?: boolean;
    /** At the header's end, where no keyboard can cover it. */
    action?: ReactNode;
    testID?: string;
    children: ReactNode;
}

/** The page, the safe area, the header and room for the keyboard. Put a ScreenScroll or a list inside. */
export function Screen({ title, subtitle, keepCase, inner, action, glow, testID, children }: ScreenProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const gutter = useGutter();
    return (
        <View style={styles.page} testID={testID}>
            <Backdrop glow={glow} />
            {/* iOS uses `automaticallyAdjustKeyboardInsets`, which also scrolls to the focused input. */}
            <KeyboardAvoidingView
                enabled={Platform.OS !== 'ios'}
                behavior="padding"
                style={[styles.fill, { paddingTop: top }]}
            >
                {title !== undefined && (
                    <Row style={[styles.header, { paddingHorizontal: gutter, maxWidth: SIZE.page + 2 * gutter }]}>
                        {inner && (
                            <IconButton
                                icon="chevron-back"
                                label={t('common.back')}
                                onPress={() => navigation.goBack()}
                                style={styles.back}
                                testID="back"
                            />
                        )}
                        <View style={styles.fill}>
                            <AppText
                                bold
                                role="heading"
                                lowered={!keepCase}
                                size={inner ? 'button' : 'title'}
                                maxFontSizeMultiplier={1.2}
                            >
                                {title}
                            </AppText>
                            {subtitle !== undefined && (
                                <AppText
                                    size={inner ? 'caption' : 'body'}
                                    numberOfLines={2}
                                    maxFontSizeMultiplier={1.4}
                                >
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                        {action}
                    </Row>
                )}
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}

interface ScreenScrollProps extends ScrollViewProps {
    /** Narrower, for a form. */
    form?: boolean;
    ref?: Ref<ScrollView>;
}

export function ScreenScroll({ form, contentContainerStyle, ...rest }: ScreenScrollProps): ReactNode {
    const styles = useStyles();
    const pageStyle = usePageStyle(form ? SIZE.form : SIZE.page);
    return (
        <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            {...rest}
            contentContainerStyle={[pageStyle, styles.stack, contentContainerStyle]}
        />
    );
}

const useStyles = themedStyles(({ colors }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    header: { width: '100%', minHeight: 64, alignSelf: 'center', paddingVertical: SPACE.tight },
    back: { marginStart: -SPACE.fields, marginEnd: -SPACE.tight },
    stack: { gap: SPACE.cards },
}));
