// babel-jest, with a cache key that leaves out Jest's own settings and the project's folder.
// Compiling React Native takes a minute per platform, and a new stand-in or a second checkout need not repeat it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const babelJest = require('babel-jest');

const toolchain = ['../../babel.config.js', 'babel-preset-expo/package.json', 'react-native-worklets/package.json'].map(
    (file) => readFileSync(require.resolve(file), 'utf8'),
);

exports.createTransformer = (options) => ({
    ...babelJest.createTransformer(options),
    getCacheKey: (source, path, { config, instrument }) =>
        createHash('sha1')
            .update(JSON.stringify([toolchain, options, instrument, relative(config.rootDir, path), source]))
            .digest('hex'),
});
