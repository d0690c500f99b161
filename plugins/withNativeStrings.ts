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
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface NativeTexts {
    permissions: { camera: string; photos: string };
    widget: { name: string; description: string };
}

const WIDGET_TARGET = 'ExpoWidgetsTarget';
/** Android looks these languages up under their former codes. */
const FORMER_CODES: Record<string, string> = { he: 'iw', id: 'in' };

const readTexts = (root: string, language: string): NativeTexts =>
    JSON.parse(readFileSync(join(root, 'src/locales', language, 'app.json'), 'utf8')) as NativeTexts;

function readTextsByLanguage(root: string): [string, NativeTexts][] {
    return readdirSync(join(root, 'src/locales'), { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => [name, readTexts(root, name)]);
}

const promptsOf = ({ permissions }: NativeTexts, write: (text: string) => string = String): Record<string, string> => ({
    NSCameraUsageDescription: write(permissions.camera),
    NSPhotoLibraryUsageDescription: write(permissions.photos),
});

const withEnglishPrompts: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        const root = mod.modRequest.projectRoot;
        Object.assign(mod.modResults, promptsOf(readTexts(root, 'en')));
        mod.modResults.CFBundleLocalizations = readTextsByLanguage(root).map(([language]) => language);
        return mod;
    });

// Not through the config's `locales`, which Expo also copies into the browser's bundle.
const withTranslatedPrompts: ConfigPlugin = (config) =>
    withXcodeProject(config, async (mod) => {
        const { projectRoot } = mod.modRequest;
        // Expo puts each text between quotes as it is.
        const escaped = (text: string): string => JSON.stringify(text).slice(1, -1);
        const locales = readTextsByLanguage(projectRoot).map(([language, texts]) => [
            language,
            promptsOf(texts, escaped),
        ]);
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
        const languages = readTextsByLanguage(mod.modRequest.projectRoot);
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
        const items = resourcesOf(readTexts(mod.modRequest.projectRoot, 'en'));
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
            for (const [language, texts] of readTextsByLanguage(projectRoot)) {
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
