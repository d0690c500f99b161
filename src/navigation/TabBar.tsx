import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { TabRoutes } from '@/types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
    Diary: 'journal-outline',
    Charts: 'analytics-outline',
    Gallery: 'images-outline',
    Guide: 'book-outline',
    Settings: 'settings-outline',
};

// iOS has no accessibility trait for `tab`, so VoiceOver would announce no role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    const barWidth = Math.min(useWindowDimensions().width - SPACE.cards, SIZE.form);
    const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});
    // All are labelled or none is: a cut-off word helps nobody.
    const labelsFit = Object.values(labelWidths).every((width) => width < barWidth / state.routes.length - 2);

    return (
        <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
            <LinearGradient colors={[colors.clearPage, colors.page]} locations={[0, 0.4]} style={styles.fade} />
            <View role="tablist" style={[styles.tabs, { width: barWidth }]}>
                {state.routes.map((route, index) => {
                    const name = route.name as keyof TabRoutes;
                    const current = index === state.index;
                    const open = (): void => {
                        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                        if (!current) navigation.navigate(name);
                    };
                    return (
                        <View key={route.key} style={styles.tab}>
                            <Raised
                                role={TAB_ROLE}
                                aria-selected={current}
                                label={t(`tabs.${name}`)}
                                onPress={open}
                                radius={RADIUS.round}
                                fill={current ? colors.accent : colors.card}
                                underside={current ? colors.accentUnderside : colors.underside}
                                hitSlop={{ bottom: 20 }}
                                style={styles.stand}
                                faceStyle={styles.disc}
                                testID={`tab-${name.toLowerCase()}`}
                            >
                                <Icon name={ICONS[name]} size={25} color={current ? colors.onAccent : colors.text} />
                            </Raised>
                            <View aria-hidden style={[styles.labelRoom, !labelsFit && styles.unseen]}>
                                <AppText
                                    lowered
                                    size="tiny"
                                    bold
                                    quiet={!current}
                                    onLayout={({ nativeEvent: { layout } }) =>
                                        setLabelWidths((widths) =>
                                            widths[name] === layout.width || !layout.width
                                                ? widths
                                                : { ...widths, [name]: layout.width },
                                        )
                                    }
                                >
                                    {t(`tabs.${name}`)}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles(() => ({
    bar: {
        position: 'absolute',
        start: 0,
        end: 0,
        bottom: 0,
        alignItems: 'center',
        paddingTop: SPACE.fields,
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', paddingBottom: 18 },
    stand: { paddingBottom: 6 },
    disc: { width: SIZE.tabDisc, height: SIZE.tabDisc },
    labelRoom: { position: 'absolute', top: SIZE.tabDisc + 7, width: 300, alignItems: 'center', pointerEvents: 'none' },
    unseen: { opacity: 0 },
}));
