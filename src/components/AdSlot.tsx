import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useBanner } from '@/hooks/useBanner';
import type { AdPlacement } from '@/types/ads';

import { AppText } from './AppText';
import { SpeciesPicture } from './art/SpeciesPicture';
import { CrashGuard } from './CrashGuard';
import { Tappable } from './Tappable';

interface AdSlotProps {
    placement: AdPlacement;
    /** Margins belong here, so that they go when the banner does. */
    style?: StyleProp<ViewStyle>;
}

/** One banner, marked as an ad. On any failure it takes no space and says nothing. */
export function AdSlot(props: AdSlotProps): ReactNode {
    return (
        <CrashGuard fallback={() => null}>
            <AdBanner {...props} />
        </CrashGuard>
    );
}

function AdBanner({ placement, style }: AdSlotProps): ReactNode {
    const styles = useStyles();
    const { t, list } = useWords();
    const navigation = useNavigation();
    const banner = useBanner(placement);
    if (!banner) return null;

    const { name, params } = banner.destination;
    return (
        <Tappable
            label={list([t('ads.mark'), t(banner.text)])}
            // A navigator acts on each params object only once, so every press sends a copy.
            onPress={() => navigation.dispatch(CommonActions.navigate(name, { ...params }))}
            style={[styles.banner, style]}
            testID="ad-slot"
        >
            <SpeciesPicture speciesId={banner.picture} size={44} />
            <AppText size="caption" style={styles.text}>
                {t(banner.text)}
            </AppText>
            <View style={styles.mark}>
                <AppText bold size="tiny" maxFontSizeMultiplier={1.3}>
                    {t('ads.mark')}
                </AppText>
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.fields,
        paddingHorizontal: SPACE.inset,
        paddingVertical: SPACE.tight,
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
    text: { flex: 1 },
    mark: { paddingHorizontal: 6, borderColor: colors.outline, borderWidth: 1.5, borderRadius: 6 },
}));
