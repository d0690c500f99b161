import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../../assets/glyphs.json';

/** Only the icons in use, since the whole font is thirteen times the size. After naming another: `npm run glyphs`. */
export const Ionicons = createIconSet(glyphs, 'glyphs', require('../../assets/glyphs.ttf'));
