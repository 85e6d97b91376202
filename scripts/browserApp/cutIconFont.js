// Writes the icon font and its list of names, cut down to the icons that the app's code names.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { sourceFiles } from '../build.js';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;
const [outDir] = process.argv.slice(2);

const fromApp = createRequire(new URL('../../frontend/package.json', import.meta.url));
const files = sourceFiles('frontend').filter((file) => file.endsWith('.js'));
const code = await Promise.all(files.map((file) => readFile(file, 'utf8')));
const words = new Set(code.join().match(QUOTED_WORD));

// The tab bar adds "-outline" to a name by itself.
const used = Object.entries(fromApp(`${ICONS}/glyphmaps/Ionicons.json`)).filter(
  ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
);
const font = await readFile(fromApp.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

await mkdir(outDir, { recursive: true });
await writeFile(path.join(outDir, 'Ionicons.ttf'), await subsetFont(font, characters));
await writeFile(path.join(outDir, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
