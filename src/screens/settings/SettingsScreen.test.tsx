import { screen, within } from '@testing-library/react-native';
import { Linking, Platform, StyleSheet } from 'react-native';

import { ACCENTS, DARK_SURFACES, LIGHT_SURFACES } from '@/constants/theme';
import { FOLLOW_DELAY_MS } from '@/hooks/useFollower';
import GERMAN from '@/locales/de/app.json';
import NORWEGIAN from '@/locales/nb/app.json';
import PORTUGUESE from '@/locales/pt/app.json';
import TRADITIONAL_CHINESE from '@/locales/zh-Hant/app.json';
import { changeBird, deleteBird } from '@/services/diary/birds';
import { loadSettings } from '@/services/diary/settings';
import { launchApp, pickMoment, restartApp, settle, tap } from '@dev/jest/app';
import {
    daysAgo,
    disk,
    holdTimers,
    notifications,
    region,
    setAppState,
    setDisplay,
    setToday,
    TODAY,
} from '@dev/jest/phone';
import { seedBird, seedEntry, seedSettings, seedWeights } from '@dev/jest/seed';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '3.2.1' } } }));
jest.mock('@/hooks/useUploadRunner', () => ({ useUploadRunner: () => undefined }));

const fillsIn = (element) =>
    element
        .findAll((node) => node.type === 'View')
        .map((node) => StyleSheet.flatten(node.props.style)?.backgroundColor);
const pageColor = () => StyleSheet.flatten(screen.getByTestId('settings').props.style).backgroundColor;

async function openSettings() {
    await launchApp();
    await tap('tab-settings');
}

describe('settings', () => {
    afterEach(() => {
        delete process.env.EXPO_PUBLIC_SUPABASE_URL;
        delete process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
    });

    test('another swatch and dark mode restyle every tab at once, and survive a restart', async () => {
        await seedWeights(await seedBird(), [95, 94]);
        await launchApp();
        const tabs = screen.getAllByTestId(/^tab-/).map((tab) => tab.props.testID);
        const expectEveryTab = async (accent, page) => {
            for (const tab of tabs) {
                await tap(tab);
                expect(fillsIn(screen.getByTestId(tab))).toContain(accent);
                expect(fillsIn(screen.root).includes(DARK_SURFACES.page)).toBe(page === 'dark');
                expect(fillsIn(screen.root).includes(LIGHT_SURFACES.page)).toBe(page === 'light');
            }
        };
        await expectEveryTab(ACCENTS.blue, 'light');

        await tap('tab-settings', 'theme-teal', 'appearance-dark');
        await expectEveryTab(ACCENTS.teal, 'dark');
        await restartApp();
        await expectEveryTab(ACCENTS.teal, 'dark');
        expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
    });

    test('each tab has a role that the platform announces', async () => {
        await launchApp();
        const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
        expect(screen.getAllByTestId(/^tab-/).map((tab) => tab.props.role)).toEqual(Array(5).fill(expectedRole));
    });

    test('the system’s dark mode is followed until another appearance is chosen', async () => {
        setDisplay({ dark: true });
        await openSettings();
        expect(pageColor()).toBe(DARK_SURFACES.page);
        await tap('appearance-light');
        expect(pageColor()).toBe(LIGHT_SURFACES.page);
    });

    test('gradient and weight display apply at once, and survive a restart', async () => {
        await seedWeights(await seedBird(), [1250.5]);
        await openSettings();
        const glows = () => screen.queryAllByTestId('glow', { includeHiddenElements: true });
        expect(glows()).not.toHaveLength(0);
        expect(screen.getByTestId('version')).toHaveTextContent('Version 3.2.1');

        await tap('gradient', 'unit-g', 'tab-diary');
        for (const step of [settle, restartApp]) {
            await step();
            expect(glows()).toHaveLength(0);
            expect(screen.getByTestId('diary-weight')).toHaveTextContent('1250.5 g');
        }
    });

    test('33 languages are listed in their own names, and the choice can be handed back to the phone', async () => {
        await openSettings();
        await tap('open-language');
        expect(screen.getAllByTestId(/^language-/)).toHaveLength(33);
        expect(screen.getByTestId('device-language')).toBeChecked();
        await tap('language-ja');
        await restartApp();
        await tap('tab-settings');
        expect(screen.getByTestId('open-language')).toHaveTextContent(/日本語/);
        await tap('open-language', 'device-language');
        expect((await loadSettings()).locale).toBeNull();
    });

    test.each([
        ['zh-TW', TRADITIONAL_CHINESE],
        ['pt-BR', PORTUGUESE],
        ['no', NORWEGIAN],
    ])('a phone set to %s starts in that language', async (languageTag, messages) => {
        region.languages = [languageTag];
        await launchApp();
        expect(screen.getByText(messages.firstRun.promise)).toBeOnTheScreen();
    });

    test('the widget goes back to Diary’s bird when its own is deleted', async () => {
        await seedBird();
        const pip = await seedBird({ name: 'Pip' });
        await openSettings();
        await tap('open-widget-bird');
        await tap(screen.getByRole('radio', { name: /Pip/ }));
        expect((await loadSettings()).widgetBirdId).toBe(pip.id);
        await settle(() => deleteBird(pip.id));
        expect(screen.getByTestId('open-widget-bird')).toHaveTextContent(/The bird shown in Diary/);
    });

    test('auto-share is offered, switched off, only where there is a gallery', async () => {
        await openSettings();
        expect(screen.queryByTestId('auto-share')).toBeNull();
        Object.assign(process.env, {
            EXPO_PUBLIC_SUPABASE_URL: 'https://gallery.invalid',
            EXPO_PUBLIC_SUPABASE_ANON_KEY: 'key',
        });
        await restartApp();
        await tap('tab-settings');
        expect(screen.getByTestId('auto-share')).not.toBeChecked();
        await tap('auto-share');
        expect((await loadSettings()).autoShare).toBe(true);
    });

    test('a change that cannot be stored is undone, with the cause', async () => {
        await openSettings();
        disk.setFull(true);
        await tap('theme-pink');
        expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
        await tap('confirm-yes');
        expect(screen.getByTestId('theme-blue')).toBeChecked();
    });
});

describe('the daily reminder', () => {
    beforeEach(holdTimers);
    const aMomentLater = async () => {
        await settle(() => jest.advanceTimersByTimeAsync(FOLLOW_DELAY_MS));
    };
    const ringsIn = (days) => notifications.ringsOn(daysAgo(-days));

    test('is off at first, and asks nothing', async () => {
        await seedBird();
        await openSettings();
        await aMomentLater();
        expect(screen.getByTestId('reminder')).not.toBeChecked();
        expect(notifications).toMatchObject({ status: 'undetermined', scheduled: [] });
    });

    test('rings each day at the chosen time, until it is switched off', async () => {
        await seedBird();
        await openSettings();
        await tap('reminder');
        await pickMoment('reminder-time', new Date('2001-01-01T19:05:00Z'));
        await aMomentLater();
        expect(screen.getByTestId('reminder-time')).toHaveTextContent(/19:05/);
        expect(screen.queryByTestId('reminder-refused')).toBeNull();
        expect([0, 1, 400].map(ringsIn)).toEqual([['19:05'], ['19:05'], ['19:05']]);
        expect(notifications.scheduled[0].content.title).toBe('Time to weigh');

        await tap('reminder');
        await settle(() => setAppState('background'));
        expect(notifications.scheduled).toEqual([]);
    });

    test('is silent only on a day when every bird still kept has a weight', async () => {
        const [kiwi, pip] = [await seedBird(), await seedBird({ name: 'Pip' })];
        await seedBird({ name: 'Old Tom', archived: true });
        await seedWeights(kiwi, [95]);
        await seedEntry(pip, TODAY, { note: 'No weight yet' });
        await seedSettings({ reminderTime: '18:00' });
        notifications.status = 'granted';
        await launchApp();
        await aMomentLater();
        expect(ringsIn(0)).toEqual(['18:00']);

        await settle(() => seedEntry(pip, TODAY, { weightTenths: 350 }));
        await aMomentLater();
        expect([0, 1, 7, 70].map(ringsIn)).toEqual([[], ['18:00'], ['18:00'], ['18:00']]);

        setToday(daysAgo(-1));
        await settle(() => setAppState('active'));
        await aMomentLater();
        expect([1, 700].map(ringsIn)).toEqual([['18:00'], ['18:00']]);

        await settle(() => Promise.all([changeBird(kiwi.id, { archived: true }), deleteBird(pip.id)]));
        await aMomentLater();
        expect(notifications.scheduled).toEqual([]);
    });

    test('explains a refusal, and starts once notifications are allowed', async () => {
        notifications.answer = 'denied';
        await seedBird();
        await openSettings();
        await tap('reminder');
        await aMomentLater();
        await tap(within(screen.getByTestId('reminder-refused')).getByRole('button', { name: 'Open settings' }));
        expect(Linking.openSettings).toHaveBeenCalled();
        expect(ringsIn(1)).toEqual([]);

        notifications.status = 'granted';
        await settle(() => setAppState('active'));
        expect(screen.queryByTestId('reminder-refused')).toBeNull();
        expect(ringsIn(1)).toEqual(['08:00']);
    });

    test('speaks the app’s language', async () => {
        await seedBird();
        await seedSettings({ reminderTime: '06:30' });
        notifications.status = 'granted';
        await openSettings();
        await aMomentLater();
        await tap('open-language', 'language-de');
        await aMomentLater();
        expect(notifications.scheduled.map(({ content }) => content.title)).toEqual(
            Array(7).fill(GERMAN.reminder.title),
        );
    });
});
