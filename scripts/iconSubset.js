import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './run.js';

const FULL_SET = path.join(
  ROOT,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons',
);
const SUBSET = path.join(ROOT, 'dist-icons');

/**
 * Cuts the icon font and its table of names down to the names quoted in these files, and gives the
 * folder. Whole, they are 7,000 icons and 1.3 MB, which every first visit would download.
 */
export async function writeIconSubset(sourceFiles) {
  const glyphs = JSON.parse(
    readFileSync(path.join(FULL_SET, 'glyphmaps/MaterialCommunityIcons.json')),
  );
  const quoted = new Set(sourceFiles.flatMap((file) => readFileSync(file, 'utf8').split(/['"]/)));
  const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));
  const font = await subsetFont(
    readFileSync(path.join(FULL_SET, 'Fonts/MaterialCommunityIcons.ttf')),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
  );
  mkdirSync(SUBSET, { recursive: true });
  writeFileSync(
    path.join(SUBSET, 'MaterialCommunityIcons.json'),
    JSON.stringify(Object.fromEntries(used)),
  );
  writeFileSync(path.join(SUBSET, 'MaterialCommunityIcons.ttf'), font);
  return SUBSET;
}
