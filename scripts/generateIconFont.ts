/** Writes the web's icon font: the Ionicons glyphs whose names occur as string literals in src/. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Font, Glyph, parse, Path } from 'opentype.js';

import { listFiles } from './lib/listFiles';
import { PROJECT_DIRECTORY } from './lib/paths';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');

const sourceText = listFiles(SOURCE_DIRECTORY, /(?<!\.test)\.tsx?$/)
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');
const glyphEntries = Object.entries(ioniconsGlyphMap).filter(([name]) =>
  new RegExp(`['"]${name}['"]`).test(sourceText),
);

const ioniconsFile = readFileSync(
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
);
const ionicons = parse(new Uint8Array(ioniconsFile).buffer);
const { unitsPerEm, ascender, descender } = ionicons;
const subset = new Font({
  familyName: 'Ionicons Subset',
  styleName: 'Regular',
  copyright: 'Ionicons by Ionic, MIT License',
  unitsPerEm,
  ascender,
  descender,
  glyphs: [
    new Glyph({ name: '.notdef', advanceWidth: unitsPerEm, path: new Path() }),
    ...glyphEntries.map(([name, unicode]) => {
      const glyph = ionicons.charToGlyph(String.fromCodePoint(unicode));
      return new Glyph({ name, unicode, advanceWidth: glyph.advanceWidth, path: glyph.path });
    }),
  ],
});

writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.otf'), Buffer.from(subset.toArrayBuffer()));
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'icons.generated.json'),
  `${JSON.stringify(Object.fromEntries(glyphEntries), null, 2)}\n`,
);
