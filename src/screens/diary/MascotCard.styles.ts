import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

export const MASCOT_SIZE = 76;

export const useMascotStyles = themedStyles(({ colors }) => ({
    card: {
        padding: SPACE.fields,
        backgroundColor: colors.accent,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
    },
    // A pale wash, so that a warning never looks like the coral or amber theme's own card.
    watch: { gap: SPACE.tight, backgroundColor: colors.cautionWash },
    vet: { gap: SPACE.tight, backgroundColor: colors.dangerWash },
    urgent: { gap: SPACE.tight, backgroundColor: colors.dangerWash, borderColor: colors.danger, borderWidth: 4 },
    words: { flex: 1 },
    aside: { alignSelf: 'flex-start' },
    quietAction: { justifyContent: 'center' },
    underlined: { textDecorationLine: 'underline' },
}));
