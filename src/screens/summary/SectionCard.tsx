import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useTheme } from '@/context/ThemeContext';
import type { SummarySection } from '@/utils/vetSummary';

interface SectionCardProps {
    section: SummarySection;
}

export function SectionCard({ section: { id, title, lines } }: SectionCardProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Card
            title={title}
            style={id === 'warnings' && { backgroundColor: colors.cautionWash }}
            testID={`summary-${id}`}
        >
            {lines.map(({ term, text }, index) => (
                <View key={index} accessible>
                    {term !== undefined && <AppText bold>{term}</AppText>}
                    <AppText>{text}</AppText>
                </View>
            ))}
        </Card>
    );
}
