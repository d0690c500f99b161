// npm run glyphs: cuts the Ionicons font down to the icons that the source names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { ROOT } from '../scripts/paths';

const FONT = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

const source = readdirSync(join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(ROOT, 'src', path), 'utf8'))
    .join();
const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
const used = Object.entries(ionicons).filter(([name]) => quoted.has(name));

void subsetFont(readFileSync(FONT), String.fromCodePoint(...used.map(([, code]) => code))).then((font) => {
    writeFileSync(join(ROOT, 'assets', 'glyphs.ttf'), font);
    writeFileSync(join(ROOT, 'assets', 'glyphs.json'), `${JSON.stringify(Object.fromEntries(used), null, 4)}\n`);
    console.log(`${used.length} icons, ${font.length} bytes`);
});
