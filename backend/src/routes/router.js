import querystring from 'node:querystring';
import express from 'express';
import { createGuards } from '../middleware/guards.js';
import { notFound, parseOrRefuse } from '../refusal.js';

/** Proxies log URLs, so a query that holds a position or an address may come in a header. */
const queryOf = (req) => ({ ...req.query, ...querystring.parse(req.get('X-Private-Query')) });

/** Whatever its content type, since a body that went unread would pass for an empty one. */
const readJson = express.json({ limit: '256kb', type: () => true });

function readInput(route, req) {
  const params = route.params?.safeParse(req.params);
  if (params?.success === false) throw notFound('item');
  return {
    user: req.user,
    sessionId: req.sessionId,
    address: req.ip,
    origin: `${req.protocol}://${req.host}`,
    file: req.file,
    params: params?.data,
    query: route.query && parseOrRefuse(route.query, queryOf(req)),
    body: route.body && parseOrRefuse(route.body, req.body ?? {}),
  };
}

/**
 * Mounts a table of routes: `{ method, path, access, summary, params, query, body, before, answer,
 * handle }`. `access` names a guard, the three inputs are zod schemas, and `before` is extra
 * middleware. `answer` is the schema of the JSON answer; a route that sends a file names its media
 * type in `download` instead. Both are for the OpenAPI document and the tests.
 * `handle(ctx, input, res)` returns the JSON answer, or nothing for a 204, or answers by itself.
 */
export function createRouter(ctx, routes) {
  const guards = createGuards(ctx);
  const router = express.Router();
  for (const route of routes) {
    const before = [
      ...guards[route.access],
      ...(route.before ?? []),
      ...(route.body ? [readJson] : []),
    ];
    router[route.method](route.path, ...before, async (req, res) => {
      res.set('Cache-Control', 'no-store');
      const answer = await route.handle(ctx, readInput(route, req), res).finally(() => {
        if (!res.headersSent) res.set('X-Server-Time', ctx.clock.now());
      });
      if (res.headersSent) return;
      if (answer === undefined) res.status(204).end();
      else res.json(answer);
    });
  }
  return router;
}
