import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { answerErrors, refuseUnknownRoute } from './src/middleware/errors.js';
import { requireHttps, securityHeaders } from './src/middleware/security.js';
import { routes } from './src/routes/index.js';
import { createRouter } from './src/routes/router.js';

const WEB_APP_DIR = fileURLToPath(new URL('../frontend/dist', import.meta.url));

function cacheHashedFiles(res, path) {
  if (/[.-][0-9a-f]{32}\./.test(basename(path)))
    res.set('Cache-Control', 'max-age=31536000, immutable');
}

/** The build keeps a Brotli copy beside each file, smaller than one made on the way out. */
const builtFiles = (folder) =>
  expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders: cacheHashedFiles },
  });

export function createApp(ctx, { extraRoutes = [], webAppDir = WEB_APP_DIR } = {}) {
  const { trustProxy, corsOrigin } = ctx.settings;
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(ctx.settings), requireHttps(ctx.settings));
  if (corsOrigin) app.use(cors({ origin: corsOrigin, exposedHeaders: ['X-Server-Time'] }));
  app.use(compression({ threshold: '8kb' }));
  app.use(createRouter(ctx, [...routes, ...extraRoutes]));
  app.get('/{*file}', builtFiles(webAppDir));
  // Each screen of the browser app has an address under /app, so that a reload finds it.
  app.get('/app{/*screen}', (req, res) => res.sendFile('index.html', { root: webAppDir }));
  app.use(refuseUnknownRoute, answerErrors(ctx));
  return app;
}
