const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const STAND_INS = {
    '^\\./ExpoSQLite$': 'sqlite',
    '^expo/devtools$': 'devtools',
    '^expo-crypto$': 'crypto',
    '^expo-document-picker$': 'documentPicker',
    '^expo-image-manipulator$': 'imageManipulator',
    '^expo-image-picker$': 'imagePicker',
    '^expo-localization$': 'localization',
    '^expo-network$': 'network',
    '^expo-notifications$': 'notifications',
    '^expo-print$': 'print',
    '^expo-sharing$': 'sharing',
    '^@react-native-community/datetimepicker$': 'dateTimePicker',
};
const CODE = '\\.[jt]sx?$';
const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const PURE_FOLDERS = ['src/utils', 'src/constants', 'src/locales', 'plugins'];

const common = {
    clearMocks: true,
    modulePathIgnorePatterns: ['<rootDir>/(\\.out|dist|e2e|supabase|ios|android)/'],
};

function phone(displayName, { watchPlugins, ...preset }, testMatch, otherPlatform) {
    const standIns = Object.entries(STAND_INS).map(([name, file]) => [name, `<rootDir>/dev/jest/standIns/${file}`]);
    return {
        ...preset,
        ...common,
        displayName,
        id: `plumeko-${displayName}`,
        transform: { ...preset.transform, [CODE]: ['<rootDir>/dev/jest/transform.js', preset.transform[CODE][1]] },
        // yoga-layout ships only as an ES module, so it is added to the packages that Babel transforms.
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', '(?!(yoga-layout|'),
        ),
        testMatch: testMatch.map((name) => `<rootDir>/{src,dev/jest}/**/${name}`),
        testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`, `<rootDir>/(${PURE_FOLDERS.join('|')})/.*\\.ts$`],
        moduleNameMapper: { ...Object.fromEntries(standIns), ...ALIASES, ...preset.moduleNameMapper },
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/dev/jest/hermes.ts'],
        setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    };
}

module.exports = {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: Math.min(4, require('node:os').availableParallelism()),
    workerIdleMemoryLimit: '1500MB',
    // A file's first test also compiles the screens that it opens.
    testTimeout: 120_000,
    projects: [
        {
            ...common,
            displayName: 'rules',
            testMatch: [...PURE_FOLDERS, 'dev/tools', 'dev/scripts'].map(
                (folder) => `<rootDir>/${folder}/**/*.test.ts`,
            ),
            moduleNameMapper: ALIASES,
            setupFiles: ['<rootDir>/dev/jest/hermes.ts'],
        },
        phone('ios', ios, ['*.test.{ts,tsx}'], 'android'),
        phone('android', android, ['*.test.tsx', '*.android.test.ts'], 'ios'),
    ],
};
