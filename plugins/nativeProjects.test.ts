import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { version } from '../package.json';
import { WIDGET_NAME } from '../src/constants/widget';
import english from '../src/locales/en/app.json';
import japanese from '../src/locales/ja/app.json';
import { diaryLink } from '../src/utils/diaryLink';

const PROJECT = resolve(__dirname, '..');
const GROUP = 'group.app.plumeko.diary';
const SCHEME = diaryLink(null).split(':')[0];
const AWKWARD = `L'oiseau & sa "photo"`;

let root;
let prebuildOutput;
let manifest;

const text = (path) => readFileSync(join(root, path), 'utf8');
const squeezed = (path) => text(path).replace(/>\s+</g, '><');
const resource = (path) => text(`android/app/src/main/res/${path}`);

function run(command, ...args) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const result = spawnSync(join(PROJECT, 'node_modules/.bin', command), args, { cwd: root, env, encoding: 'utf8' });
    if (result.status !== 0) throw new Error(result.stdout + result.stderr);
    return result;
}

beforeAll(async () => {
    root = mkdtempSync(join(tmpdir(), 'plumeko-native-'));
    for (const path of ['app.json', 'package.json', 'assets', 'plugins', 'src/locales']) {
        cpSync(join(PROJECT, path), join(root, path), { recursive: true });
    }
    symlinkSync(join(PROJECT, 'node_modules'), join(root, 'node_modules'));
    for (const language of ['he', 'zh-Hant']) {
        const texts = {
            permissions: { ...japanese.permissions, camera: AWKWARD },
            widget: { ...japanese.widget, name: AWKWARD },
        };
        writeFileSync(join(root, 'src/locales', language, 'app.json'), JSON.stringify(texts));
    }
    const { stdout, stderr } = run('expo', 'prebuild', '--no-install');
    prebuildOutput = stdout + stderr;
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(root, 'android/app/src/main/AndroidManifest.xml'),
    );
}, 180_000);

afterAll(() => rmSync(root, { recursive: true, force: true }));

test('the config gives no warning', () => {
    expect(prebuildOutput).not.toMatch(/» (ios|android)/);
});

describe('iOS', () => {
    const info = () => squeezed('ios/Plumeko/Info.plist');

    test('the widget is a target of its own, which carries its name in each language', () => {
        const project = IOSConfig.XcodeUtils.getPbxproj(root);
        const [key, target] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
        expect(target.productType).toContain('app-extension');
        expect(project.pbxSourcesBuildPhaseObj(key).files.map((file) => file.comment)).toContain(
            `${WIDGET_NAME}.swift in Sources`,
        );
        const resources = project
            .pbxResourcesBuildPhaseObj(key)
            .files.map(({ value }) => project.pbxFileReferenceSection()[project.pbxBuildFileSection()[value].fileRef]);
        expect(resources).toMatchObject([{ lastKnownFileType: 'text.json.xcstrings' }]);
        expect(text('ios/Plumeko.xcodeproj/project.pbxproj')).toContain('app.plumeko.diary.widget');

        const swift = text(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
        const { strings } = JSON.parse(text('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
        const shown = (call, language) =>
            strings[swift.match(`${call}\\("(.*)"\\)`)[1]].localizations[language].stringUnit.value;
        expect(shown('configurationDisplayName', 'en')).toBe(english.widget.name);
        expect(shown('configurationDisplayName', 'zh-Hant')).toBe(AWKWARD);
        expect(shown('description', 'zh-Hant')).toBe(japanese.widget.description);
    });

    test.each(['Plumeko', 'ExpoWidgetsTarget'])('%s is entitled to the shared group and nothing else', (target) => {
        expect(squeezed(`ios/${target}/${target}.entitlements`).match(/<dict>(.*)<\/dict>/)[1]).toBe(
            `<key>com.apple.security.application-groups</key><array><string>${GROUP}</string></array>`,
        );
    });

    test('has the link scheme, the version, automatic appearance, and leaves direction to the app', () => {
        expect(info()).toContain(`<key>CFBundleURLSchemes</key><array><string>${SCHEME}</string>`);
        expect(info()).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
        expect(info()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
        expect(info()).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
    });

    test('asks only for the camera and photos, in each language', () => {
        expect(
            info()
                .match(/\w+UsageDescription<\/key><string>[^<]*/g)
                .sort(),
        ).toEqual([
            `NSCameraUsageDescription</key><string>${english.permissions.camera}`,
            `NSPhotoLibraryUsageDescription</key><string>${english.permissions.photos}`,
        ]);
        expect(info()).not.toContain('UIBackgroundModes');
        expect(info()).toContain('<key>NSSupportsLiveActivities</key><false/>');
        expect(text('ios/Plumeko/Supporting/he.lproj/InfoPlist.strings').split('\n')).toEqual([
            `NSCameraUsageDescription = "L'oiseau & sa \\"photo\\"";`,
            `NSPhotoLibraryUsageDescription = "${japanese.permissions.photos}";`,
        ]);
    });

    test('marks the documents and the shared folders as not to be backed up, before the app starts', () => {
        expect(text('ios/Plumeko/AppDelegate.swift')).toMatch(
            /\.documentDirectory.*ExpoWidgetsAppGroupIdentifier.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
        );
        expect(info()).toContain(`<key>ExpoWidgetsAppGroupIdentifier</key><string>${GROUP}</string>`);
    });
});

describe('Android', () => {
    const application = () => AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    function linkedLibraries() {
        const list = (command) =>
            JSON.parse(run('expo-modules-autolinking', command, '--platform', 'android', '--json').stdout);
        return [
            ...list('resolve').modules.map((module) => module.packageName),
            ...Object.keys(list('react-native-config').dependencies),
        ];
    }

    test('has the widget, named in each language', () => {
        expect(application().receiver.map(({ $ }) => $)).toEqual([
            {
                'android:name': `.widget.${WIDGET_NAME}`,
                'android:exported': 'false',
                'android:label': '@string/widget_name',
            },
        ]);
        expect(text(`android/app/src/main/java/app/plumeko/diary/widget/${WIDGET_NAME}.java`)).toContain(
            'extends RNWidgetProvider',
        );
        const [, description] = resource('xml/widgetprovider_birdwidget.xml').match(/description="@string\/(\w+)"/);
        expect(resource('values/strings.xml')).toContain(`<string name="widget_name">${english.widget.name}<`);
        expect(resource('values/strings.xml')).toContain(
            `<string name="${description}">${english.widget.description}<`,
        );
        for (const folder of ['values-b+he', 'values-b+iw', 'values-b+zh+Hant']) {
            expect(resource(`${folder}/strings.xml`)).toContain(
                `<string name="widget_name">L\\'oiseau &amp; sa \\"photo\\"<`,
            );
        }
    });

    test('has the link scheme, and no cloud backup', () => {
        expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(SCHEME);
        expect(application().$['android:allowBackup']).toBe('false');
    });

    test('follows the system’s appearance, and leaves direction to the app', () => {
        expect(resource('values/strings.xml')).toMatch(/user_interface_style[^>]*>automatic</);
        expect(resource('values/strings.xml')).toMatch(/ExpoLocalization_supportsRTL[^>]*>false</);
        expect(application().$['android:supportsRtl']).toBe('true');
    });

    test('holds only the permissions it uses, once its libraries’ manifests are merged in', async () => {
        const libraries = linkedLibraries();
        expect(libraries).toEqual(expect.arrayContaining(['expo-notifications', 'react-native-android-widget']));
        expect(libraries).not.toContain('expo-widgets');
        const paths = libraries.map((name) =>
            join(PROJECT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
        );
        const merged = [
            manifest,
            ...(await Promise.all(paths.filter(existsSync).map((path) => XML.readXMLAsync({ path })))),
        ];
        const asked = merged.flatMap((file) => file.manifest['uses-permission'] ?? []).map(({ $ }) => $);
        const removed = asked.filter((item) => item['tools:node'] === 'remove').map((item) => item['android:name']);
        const held = new Set(asked.map((item) => item['android:name']).filter((name) => !removed.includes(name)));

        expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
        expect(asked.find((item) => item['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))).toMatchObject({
            'android:maxSdkVersion': '28',
            'tools:replace': 'android:maxSdkVersion',
        });
    });
});
