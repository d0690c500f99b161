import {
    AndroidConfig,
    IOSConfig,
    withDangerousMod,
    withInfoPlist,
    withPlugins,
    withStringsXml,
    withXcodeProject,
    XML,
    type ConfigPlugin,
} from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface NativeTexts {
    permissions: { camera: string; photos: string };
    widget: { name: string; description: string };
}

const WIDGET_TARGET = 'ExpoWidgetsTarget';
/** Android looks these languages up under their former codes. */
const FORMER_CODES: Record<string, string> = { he: 'iw', id: 'in' };

const readTexts = (file: string): NativeTexts => JSON.parse(readFileSync(file, 'utf8')) as NativeTexts;
const englishTexts = (root: string): NativeTexts => readTexts(join(root, 'src/locales/en/settings.json'));

/** English, and each language that has a file. */
function textsByLanguage(root: string): [string, NativeTexts][] {
    const english = englishTexts(root);
    const fileOf = (language: string): string => join(root, 'src/locales', language, 'app.json');
    const translated = readdirSync(join(root, 'src/locales'))
        .filter((language) => existsSync(fileOf(language)))
        .map((language): [string, NativeTexts] => {
            const { permissions, widget } = readTexts(fileOf(language));
            return [
                language,
                { permissions: { ...english.permissions, ...permissions }, widget: { ...english.widget, ...widget } },
            ];
        });
    return [['en', english], ...translated];
}

const promptsOf = ({ permissions }: NativeTexts, write: (text: string) => string = String): Record<string, string> => ({
    NSCameraUsageDescription: write(permissions.camera),
    NSPhotoLibraryUsageDescription: write(permissions.photos),
});

const withEnglishPrompts: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        const root = mod.modRequest.projectRoot;
        Object.assign(mod.modResults, promptsOf(englishTexts(root)));
        mod.modResults.CFBundleLocalizations = textsByLanguage(root).map(([language]) => language);
        return mod;
    });

// Not through the config's `locales`, which Expo also copies into the browser's bundle.
const withTranslatedPrompts: ConfigPlugin = (config) =>
    withXcodeProject(config, async (mod) => {
        const { projectRoot } = mod.modRequest;
        // Expo puts each text between quotes as it is.
        const escaped = (text: string): string => JSON.stringify(text).slice(1, -1);
        const locales = textsByLanguage(projectRoot).map(([language, texts]) => [language, promptsOf(texts, escaped)]);
        await IOSConfig.Locales.setLocalesAsync(
            { locales: Object.fromEntries(locales) },
            { projectRoot, project: mod.modResults },
        );
        return mod;
    });

/** The widget's name and description in app.json are keys into this catalogue, in the extension's own bundle. */
const withWidgetCatalogue: ConfigPlugin = (config) =>
    withXcodeProject(config, (mod) => {
        const project = mod.modResults;
        const languages = textsByLanguage(mod.modRequest.projectRoot);
        const entry = (key: keyof NativeTexts['widget']): object => ({
            extractionState: 'manual',
            localizations: Object.fromEntries(
                languages.map(([language, { widget }]) => [
                    language,
                    { stringUnit: { state: 'translated', value: widget[key] } },
                ]),
            ),
        });
        const strings = { Plumeko: entry('name'), 'Plumeko widget': entry('description') };
        const name = 'Localizable.xcstrings';
        writeFileSync(
            join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, name),
            JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2),
        );

        languages.forEach(([language]) => project.addKnownRegion(language.includes('-') ? `"${language}"` : language));
        const group = project.findPBXGroupKey({ name: WIDGET_TARGET });
        const added = project.addFile(name, group, { lastKnownFileType: 'text.json.xcstrings' });
        if (added) {
            project.addToPbxBuildFileSection({ ...added, uuid: project.generateUuid() });
            project.addBuildPhase([name], 'PBXResourcesBuildPhase', 'Resources', project.findTargetKey(WIDGET_TARGET));
        }
        return mod;
    });

// The second name is the one that react-native-android-widget gives the widget's description.
const resourcesOf = ({ widget }: NativeTexts): AndroidConfig.Resources.ResourceItemXML[] => [
    { $: { name: 'widget_name' }, _: widget.name },
    { $: { name: 'widget_birdwidget_description' }, _: widget.description },
];

const withEnglishResources: ConfigPlugin = (config) =>
    withStringsXml(config, (mod) => {
        const items = resourcesOf(englishTexts(mod.modRequest.projectRoot));
        // The library marks its string as not to be translated, which fails a release build that translates it.
        items.forEach(({ $ }) => AndroidConfig.Strings.removeStringItem($.name, mod.modResults));
        AndroidConfig.Strings.setStringItem(items, mod.modResults);
        return mod;
    });

const withTranslatedResources: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const { projectRoot, platformProjectRoot } = mod.modRequest;
            for (const [language, texts] of textsByLanguage(projectRoot)) {
                for (const code of new Set([language, FORMER_CODES[language] ?? language])) {
                    await XML.writeXMLAsync({
                        path: join(
                            platformProjectRoot,
                            `app/src/main/res/values-b+${code.replace('-', '+')}/strings.xml`,
                        ),
                        xml: { resources: { string: resourcesOf(texts) } },
                    });
                }
            }
            return mod;
        },
    ]);

/** Gives the system its texts from the app's language files. List it before the libraries' plugins: the first runs last. */
const withNativeStrings: ConfigPlugin = (config) =>
    withPlugins(config, [
        withEnglishPrompts,
        withWidgetCatalogue,
        withTranslatedPrompts,
        withEnglishResources,
        withTranslatedResources,
    ]);

export default withNativeStrings;
