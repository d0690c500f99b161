import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useGuideTexts } from '@/hooks/useGuideTexts';
import type { StackProps } from '@/types/routes';

import { KeelScores } from './KeelScores';
import { Points } from './Points';
import { SignList } from './SignList';
import { ARTICLES, topicTitle } from './topics';

export function ArticleScreen({ route }: StackProps<'Article'>): ReactNode {
    const { topic } = route.params;
    const { t } = useWords();
    const texts = useGuideTexts();
    return (
        <Screen inner title={texts.data ? topicTitle(topic, t, texts.data) : ''} testID={`article-${topic}`}>
            <ScreenScroll tabIndex={0}>
                <Loaded query={texts}>
                    {(guide) => (
                        <>
                            {ARTICLES[topic].map((section) => (
                                <Card key={section} title={guide(`sections.${section}.title`)}>
                                    <Points texts={[guide(`sections.${section}.text`)]} />
                                    {section === 'keel' && <KeelScores guide={guide} />}
                                    {section === 'now' && <SignList urgent />}
                                    {section === 'soon' && <SignList />}
                                </Card>
                            ))}
                            <Notice text={guide('disclaimer')} />
                        </>
                    )}
                </Loaded>
            </ScreenScroll>
        </Screen>
    );
}
