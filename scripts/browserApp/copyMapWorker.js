// Metro does not bundle MapLibre's worker, so the browser build carries a copy of it.
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const WORKER = 'maplibre-gl-worker.mjs';
const [outDir] = process.argv.slice(2);

const fromApp = createRequire(new URL('../../frontend/package.json', import.meta.url));
await cp(fromApp.resolve(`maplibre-gl/dist/${WORKER}`), path.join(outDir, 'maplibre', WORKER));
