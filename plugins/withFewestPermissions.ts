import {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
    withInfoPlist,
    withPlugins,
    type ConfigPlugin,
} from 'expo/config-plugins';

const UNUSED_PERMISSIONS = [
    // The system's photo picker needs none of these.
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.FOREGROUND_SERVICE',
    // Push messages and icon badges, from the Maven libraries under expo-notifications.
    'com.google.android.c2dm.permission.RECEIVE',
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withModestCamera: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const { manifest } = mod.modResults;
        // Up to Android 9, expo-image-picker will not open the camera without it.
        const storage = manifest['uses-permission']?.find(({ $ }) =>
            $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
        );
        Object.assign(storage?.$ ?? {}, { 'android:maxSdkVersion': '28' });
        // Google Play would otherwise hide the app from devices with no camera.
        manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } }];
        return mod;
    });

const withoutPush: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });

const withoutLiveActivities: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        mod.modResults.NSSupportsLiveActivities = false;
        return mod;
    });

/** Takes back what libraries ask for and the app does not use. List it before their plugins: the first runs last. */
const withFewestPermissions: ConfigPlugin = (config) =>
    withPlugins(config, [
        [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
        withModestCamera,
        withoutPush,
        withoutLiveActivities,
    ]);

export default withFewestPermissions;
