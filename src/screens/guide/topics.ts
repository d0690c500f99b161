import type { GuideKey } from '@/hooks/useGuideTexts';
import type texts from '@/locales/en/guide.json';
import type { GuideTopic } from '@/types/routes';
import type { Translate } from '@/types/words';

export type GuideTexts = Translate<GuideKey>;
export type Section = keyof typeof texts.sections;

export const ARTICLES: Record<GuideTopic, Section[]> = {
    weight: ['range', 'weighing', 'changes', 'chicks'],
    body: ['keel', 'look'],
    diet: ['feeding', 'never', 'switching', 'measuring', 'fumes'],
    vet: ['now', 'waiting', 'soon', 'changes', 'questions'],
};

/** The vet article's title is among the app's own strings, since warnings link to it. */
export function topicTitle(topic: GuideTopic, t: Translate, guide: GuideTexts): string {
    return topic === 'vet' ? t('common.vetGuide') : guide(`topics.${topic}`);
}
