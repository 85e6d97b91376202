// Expo's page starts by loading the code that the app's later parts share, and their stylesheets.
// This moves those tags into a template, which `components/onDemand.js` uses with the first part.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SHARED_CODE = /<script src="[^"]*\/__common-\w+\.js" defer><\/script>/;
const STYLESHEETS = /<link rel="stylesheet"[^>]*>/g;
const STYLE_PRELOADS = /<link rel="preload"[^>]* as="style">/g;

const [outDir] = process.argv.slice(2);
const file = path.join(outDir, 'index.html');
const page = await readFile(file, 'utf8');
const [script] = SHARED_CODE.exec(page) ?? [];
if (!script) throw new Error(`${file} names no shared code. Has Expo changed its page?`);

const tags = [script, ...(page.match(STYLESHEETS) ?? [])].join('');
const rest = page.replace(script, '').replace(STYLESHEETS, '').replace(STYLE_PRELOADS, '');
const template = `<template id="shared-by-parts">${tags}</template>`;
await writeFile(file, rest.replace('</body>', `${template}</body>`));
