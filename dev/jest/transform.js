// babel-jest, with a cache key that leaves out Jest's own settings and the root directory.
// Compiling React Native takes a minute, which a second platform or checkout need not repeat.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const babelJest = require('babel-jest');

const toolchain = ['../../babel.config.js', 'babel-preset-expo/package.json', 'react-native-worklets/package.json'].map(
    (file) => readFileSync(require.resolve(file), 'utf8'),
);

exports.createTransformer = (options) => ({
    ...babelJest.createTransformer(options),
    getCacheKey(source, path, { config, instrument }) {
        // Outside production builds, the platform affects Babel's output only where it inlines `process.env.EXPO_OS`.
        const platform = source.includes('EXPO_OS') ? options.caller.platform : 'any';
        return createHash('sha1')
            .update(JSON.stringify([toolchain, platform, instrument, relative(config.rootDir, path), source]))
            .digest('hex');
    },
});
