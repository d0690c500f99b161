import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/art/Mascot';
import { Burst } from '@/components/Burst';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { feel } from '@/services/device/haptics';
import type { Overview } from '@/services/diary/overview';
import type { Bird } from '@/types/diary';
import type { MascotMood } from '@/types/warnings';
import { idealBandOf } from '@/utils/species';
import { mascotMood } from '@/utils/verdict';

import { MASCOT_SIZE, useMascotStyles } from './MascotCard.styles';
import { WarningCard } from './WarningCard';

interface Reaction {
    weighing: string;
    mood: MascotMood;
}

/** Set when a new weight arrives for the bird on screen, not by a deletion. Another bird or day ends it. */
function useReaction({ birdId, latest }: Overview, mood: MascotMood): Reaction | null {
    const occasion = `${birdId} ${useToday()}`;
    const date = latest?.date ?? '';
    const weighing = `${date} ${latest?.tenths}`;
    const [seen, setSeen] = useState({ occasion, date, weighing, reaction: null as Reaction | null });
    if (seen.occasion !== occasion || seen.weighing !== weighing) {
        const isNew = seen.occasion === occasion && date >= seen.date;
        setSeen({ occasion, date, weighing, reaction: isNew ? { weighing, mood } : null });
    }
    const { reaction } = seen;
    useEffect(() => {
        if (reaction && reaction.mood !== 'calm') feel(reaction.mood);
    }, [reaction]);
    return reaction;
}

interface MascotCardProps {
    bird: Bird;
    overview: Overview;
}

export function MascotCard({ bird, overview }: MascotCardProps): ReactNode {
    const styles = useMascotStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    const { verdict, latest, previous, todayEntry } = overview;
    const mood = mascotMood({ verdict, latest, previous, archived: bird.archived, band: idealBandOf(bird) });
    const reaction = useReaction(overview, mood);
    if (verdict && mood === 'concern') return <WarningCard bird={bird} verdict={verdict} />;

    // An old weight is nothing to cheer today.
    const isFresh = Boolean(todayEntry?.weightTenths ?? reaction);
    const cheers = mood === 'cheer' && isFresh;
    const waitingLine = latest ? 'waiting' : 'first';
    const line = bird.archived ? 'archived' : isFresh ? 'logged' : waitingLine;
    return (
        <Row accessible gap={SPACE.fields} style={styles.card} testID="diary-mascot">
            <View key={reaction?.weighing}>
                {cheers && reaction && <Burst radius={MASCOT_SIZE} />}
                <Mascot mood={cheers ? 'cheer' : 'calm'} size={MASCOT_SIZE} />
            </View>
            <View style={styles.words}>
                <AppText bold lowered size="label" color={colors.onAccent}>
                    {t(cheers ? 'mascot.cheer' : bird.archived ? 'birds.archived' : 'mascot.hello')}
                </AppText>
                <AppText color={colors.onAccent}>{t(`mascot.${line}`, { name: bird.name })}</AppText>
            </View>
        </Row>
    );
}
