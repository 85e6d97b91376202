// The service worker holds all files of one release, and answers for those and the app's screens.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const [outDir] = process.argv.slice(2);

const { warnings } = await generateSW({
  swDest: path.join(outDir, 'sw.js'),
  globDirectory: outDir,
  // Sounds are left to the browser's own cache, since Safari asks for them in ranges.
  globPatterns: ['**/*.{html,js,mjs,css,ttf,ico,webmanifest}', 'icons/192.png'],
  maximumFileSizeToCacheInBytes: 5_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: 'index.html',
  // Every other address is the server's: the API, the card page's return and the public pages.
  navigateFallbackAllowlist: [/^\/(app(\/[^?]*)?)?(\?|$)/],
  // The first visit is covered too. When a later release takes over is for the app to say.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A warning means that a file was left out.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
