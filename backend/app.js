import { fileURLToPath } from 'node:url';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { answerErrors, refuseUnknownRoute } from './src/middleware/errors.js';
import { requireHttps, securityHeaders } from './src/middleware/security.js';
import { routes } from './src/routes/index.js';
import { createRouter } from './src/routes/router.js';

const WEB_APP_DIR = fileURLToPath(new URL('../frontend/dist', import.meta.url));

function cacheHashedFiles(res, path) {
  if (/[.-][0-9a-f]{32}\.\w+$/.test(path)) res.set('Cache-Control', 'max-age=31536000, immutable');
}

export function createApp(ctx, { extraRoutes = [], webAppDir = WEB_APP_DIR } = {}) {
  const { trustProxy, corsOrigin } = ctx.settings;
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(ctx.settings), requireHttps(ctx.settings));
  if (corsOrigin) app.use(cors({ origin: corsOrigin, exposedHeaders: ['X-Server-Time'] }));
  app.use(compression({ threshold: '8kb' }));
  app.use(createRouter(ctx, [...routes, ...extraRoutes]));
  app.use(express.static(webAppDir, { setHeaders: cacheHashedFiles }));
  // Each screen of the browser app has an address under /app, so that a reload finds it.
  app.get('/app{/*screen}', (req, res) => res.sendFile('index.html', { root: webAppDir }));
  app.use(refuseUnknownRoute, answerErrors(ctx));
  return app;
}
