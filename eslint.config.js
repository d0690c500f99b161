const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.{test,spec}.{ts,tsx}'];
const TEST_SUPPORT = ['dev/jest/**', 'e2e/**', 'supabase/tests/**'];
const APP = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];

/** From the top down. A folder imports only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'utils'];
const inSource = (...folders) => folders.map((folder) => `src/${folder}`);

const BOUNDARIES = [
    ...[...LAYERS.slice(1), ['constants', 'locales', 'types']].map((layer, index) => ({
        target: inSource(...[layer].flat()),
        from: inSource(...LAYERS.slice(0, index + 1)),
        message: `Folders import only downwards: ${LAYERS.join(' > ')}.`,
    })),
    ...readdirSync(join(__dirname, 'src/screens')).map((screen) => ({
        target: `src/screens/${screen}`,
        from: 'src/screens',
        except: [screen],
        message: 'Screens never import each other: move what they share to components or hooks.',
    })),
    {
        target: 'src/services/gallery',
        from: inSource('services/diary', 'services/database', 'services/uploads'),
        message: 'The gallery cannot see the diary: services/uploads is the one bridge.',
    },
    {
        target: inSource('services/diary', 'services/database', 'services/backup'),
        from: 'src/services/gallery',
        message: 'The diary cannot reach the gallery: services/uploads is the one bridge.',
    },
    {
        target: ['App.tsx', 'index.ts', 'src'],
        from: ['dev', 'e2e', 'supabase'],
        message: 'The app ships without these.',
    },
];

const BANNED_IMPORTS = [
    { name: 'react-native', importNames: ['Alert'], message: 'It does nothing in a browser: use useMessages().ask.' },
    ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/geologica'].map((name) => ({
        name,
        allowTypeImports: true,
        message: 'This brings the whole package: import by subpath.',
    })),
];
const OLD_FILE_SYSTEM = [
    { regex: '^expo-file-system$', importNamePattern: 'Async$|^create' },
    { regex: '^expo-file-system/' },
].map((pattern) => ({ ...pattern, message: 'The old functions throw on a phone: use File, Directory and Paths.' }));
const SUPABASE = { group: ['@supabase/*'], message: 'Only services/gallery talks to Supabase.' };
const bannedImports = (...patterns) => ({
    '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BANNED_IMPORTS, patterns: [...OLD_FILE_SYSTEM, ...patterns] },
    ],
});

const NOT_IN_HERMES = [
    'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    'Property[key.name=/^(signDisplay|notation|compactDisplay|numberingSystem)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this, on iOS at least.' }));
const COLOUR = String.raw`/^#([0-9a-f]{3,4}){1,2}$|#[0-9a-f]{6}\b|\b(rgb|hsl)a?\(\d/i`;
const COLOUR_LITERALS = [
    `Literal[value=${COLOUR}]`,
    `TemplateElement[value.raw=${COLOUR}]`,
    ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/^(fill|stroke|.*color)$/i]) > Literal[value=/^(white|black|red|gr[ae]y|transparent)$/]',
].map((selector) => ({ selector, message: 'Colours come from the theme, or for artwork from constants.' }));
const TEXT_LITERALS = [
    'JSXText[value=/[a-z]/i]',
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[raw=/^[\'"].*[a-z]/i]',
    'JSXAttribute[name.name=/^(label|title|message|placeholder|aria-label|accessibility(Label|Hint))$/] > Literal[value=/[a-z]/i]',
].map((selector) => ({ selector, message: 'What a keeper reads goes through t().' }));

module.exports = defineConfig([
    globalIgnores([
        '.expo',
        '.out',
        'dist',
        'ios',
        'android',
        'supabase/functions/_vendor',
        'supabase/functions/moderation/assets',
    ]),
    expo,
    {
        // These parse every imported library, to repeat what the type checker says.
        rules: {
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TESTS, ...TEST_SUPPORT],
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: APP,
        ignores: TESTS,
        rules: {
            ...bannedImports(SUPABASE),
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: BOUNDARIES }],
            // The browser build copies exports once, in place of keeping live bindings to them.
            'import/no-mutable-exports': 'error',
            'no-console': 'error',
            'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...COLOUR_LITERALS, ...TEXT_LITERALS],
        },
    },
    { files: ['src/constants/**/*.ts'], rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] } },
    { files: ['src/services/gallery/**/*.ts'], rules: bannedImports() },
    {
        files: TESTS,
        rules: {
            'no-restricted-properties': [
                'error',
                ...['test', 'it', 'describe'].map((object) => ({
                    object,
                    property: 'only',
                    message: 'It hides the other tests.',
                })),
            ],
        },
    },
]);
