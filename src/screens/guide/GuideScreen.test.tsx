import { launchApp, restartApp, tap, typeInto } from '@dev/jest/app';
import { allowErrors, daysAgo, setOnline, setToday } from '@dev/jest/phone';
import { seedBird, seedWeights } from '@dev/jest/seed';
import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { SIGNS } from '@/constants/health';
import { loadGuide } from '@/locales';
import ENGLISH from '@/locales/en/app.json';
import JAPANESE from '@/locales/ja/app.json';
import JAPANESE_GUIDE from '@/locales/ja/guide.json';
import { loadBanner } from '@/services/ads/banners';

jest.mock('@/services/ads/banners', () => ({
    loadBanner: jest.fn(jest.requireActual('@/services/ads/banners').loadBanner),
}));
jest.mock('@/locales', () => {
    const actual = jest.requireActual('@/locales');
    return { ...actual, loadGuide: jest.fn(actual.loadGuide) };
});

const listed = () => screen.queryAllByTestId(/^guide-/).map((row) => row.props.testID.replace('guide-', ''));

async function openGuide() {
    await launchApp();
    await tap('tab-guide');
}

let bird;
beforeEach(async () => {
    bird = await seedBird();
});

describe('the species list', () => {
    test('starts with the species that the keeper has, and lists it once', async () => {
        await openGuide();
        expect(listed().slice(0, 4)).toEqual(['cockatiel', 'budgerigar', 'english_budgerigar', 'peach_faced_lovebird']);
    });

    test('is searched by any name, whatever the case, accents or apostrophe', async () => {
        await openGuide();
        for (const [words, found] of [
            [' CANÁRY ', ['canary']],
            ['agapornis', ['peach_faced_lovebird', 'fischers_lovebird']],
            ["fischer's", ['fischers_lovebird']],
            ['macaw blue', ['blue_and_gold_macaw']],
            ['budgie', ['budgerigar', 'english_budgerigar']],
            ['penguin', []],
        ]) {
            await typeInto('search-guide', words);
            expect(listed()).toEqual(found);
        }
        expect(screen.getByText(ENGLISH.common.noMatch)).toBeVisible();
    });

    test('offers another try when the texts do not load', async () => {
        loadGuide.mockRejectedValueOnce(new Error('unreadable'));
        await openGuide();
        await tap('retry');
        expect(listed()).toContain('budgerigar');
    });
});

test('a species page gives its own range, diet and signs, offline', async () => {
    setOnline(false);
    await openGuide();
    await typeInto('search-guide', 'lorikeet');
    await tap('guide-rainbow_lorikeet');

    const page = within(screen.getByTestId('species-page'));
    for (const text of [
        /105–156\sg/,
        /can sit outside/,
        /rounded muscle/,
        /lory formula/,
        /Wet droppings/,
        /Hard breathing/,
        /does not replace a vet/,
    ]) {
        expect(page.getByText(text)).toBeVisible();
    }
    expect(page.queryByText(/pellets/)).toBeNull();

    await tap('more-body');
    expect(screen.getByText('About right')).toBeVisible();
});

test('each topic opens its article, with no ad and no missing text', async () => {
    await openGuide();
    for (const topic of ['weight', 'body', 'diet', 'vet']) {
        await tap(`topic-${topic}`);
        const article = within(screen.getByTestId(`article-${topic}`));
        expect(article.getByText(/does not replace a vet/)).toBeVisible();
        expect(article.queryByText(/\[missing/)).toBeNull();
        expect(article.queryByTestId('ad-slot')).toBeNull();
        await tap('back');
    }
});

test('a warning in Diary leads to the vet article, which lists every sign', async () => {
    await seedWeights(bird, [95, 80]);
    await launchApp();
    await tap(screen.getByLabelText(ENGLISH.common.vetGuide));
    const article = within(screen.getByTestId('article-vet'));
    for (const sign of SIGNS) expect(article.getByText(ENGLISH.signs[sign].name)).toBeVisible();
});

describe('the ad slot', () => {
    test('is marked as an ad, and each banner leads to its screen', async () => {
        const led = {};
        await launchApp();
        expect(screen.queryByTestId('ad-slot')).toBeNull();
        for (const day of [0, 1, 2].map(daysAgo)) {
            setToday(day);
            await restartApp();
            await tap('tab-guide');
            const label = screen.getByTestId('ad-slot').props.accessibilityLabel;
            await tap('ad-slot');
            led[label] = screen.getByTestId(/^(article-diet|backup-run)$/).props.testID;
        }
        expect(led).toEqual({
            [`Ad, ${ENGLISH.ads.colours}`]: 'backup-run',
            [`Ad, ${ENGLISH.ads.backup}`]: 'backup-run',
            [`Ad, ${ENGLISH.ads.diet}`]: 'article-diet',
        });
    });

    test.each([
        ['fails', () => Promise.reject(new Error('no fill'))],
        ['never answers', () => new Promise(() => {})],
        ['has nothing', async () => null],
        ['sends a banner that crashes it', async () => ({})],
    ])('vanishes without a word when its source %s', async (_fault, source) => {
        allowErrors(/AdBanner/);
        loadBanner.mockImplementationOnce(source);
        await openGuide();
        expect(loadBanner).toHaveBeenCalledTimes(1);
        expect(screen.queryByTestId('ad-slot')).toBeNull();
        expect(screen.queryByText(ENGLISH.failure.title)).toBeNull();
        expect(listed()).toContain('budgerigar');
    });
});

test('switching to Japanese translates the UI and the guide pages', async () => {
    await openGuide();
    await tap('tab-settings', 'open-language', 'language-ja', 'tab-guide');
    expect(screen.getByTestId('tab-guide')).toHaveAccessibleName(JAPANESE.tabs.Guide);

    await tap('guide-cockatiel');
    const speciesPage = within(screen.getByTestId('species-page'));
    expect(speciesPage.getByText(JAPANESE.species.cockatiel)).toBeOnTheScreen();
    expect(speciesPage.getByText(JAPANESE_GUIDE.disclaimer)).toBeOnTheScreen();
});

test('the species list adjusts its insets for the iOS keyboard', async () => {
    await openGuide();
    expect(screen.UNSAFE_getByType(FlatList).props.automaticallyAdjustKeyboardInsets).toBe(true);
});
