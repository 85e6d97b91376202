import { deepStrictEqual, fail, ok } from 'node:assert';
import { z } from 'zod';
import { EVENT_PAYLOADS } from '../../src/routes/answers/events.js';
import { refusal } from '../../src/routes/answers/refusal.js';
import { routes } from '../../src/routes/index.js';
import { demoRoutes } from '../../src/seeds/demoRoutes.js';

// The tests' client holds all that it gets to the schemas that /openapi.json is made from.

const patterns = [...routes, ...demoRoutes()].map((route) => ({
  route,
  pattern: new RegExp(`^${route.method} ${route.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`, 'i'),
}));

function checkAgainst(schema, value, what) {
  const { success, data, error } = schema.safeParse(value);
  if (!success) fail(`${what} differs from its schema in routes/answers:\n${explain(error)}`);
  // Parsing drops the fields that a schema does not declare.
  deepStrictEqual(value, data, `${what} has a field that routes/answers does not declare`);
}

/** Of a union's alternatives the first is the usual one, so its faults are the ones shown. */
const explain = ({ issues }) =>
  z.prettifyError({ issues: issues.flatMap((issue) => issue.errors?.[0] ?? issue) });

export function checkAnswer({ method, url, status, body, headers }) {
  const { route } = patterns.find(({ pattern }) => pattern.test(`${method} ${url}`)) ?? {};
  if (!route || status === 304) return;
  const what = `The answer of ${method} ${route.path}`;
  if (status >= 400) checkAgainst(refusal, Buffer.isBuffer(body) ? JSON.parse(body) : body, what);
  else if (route.answer) checkAgainst(route.answer, body, what);
  else if (status !== 204) {
    const type = headers['content-type'];
    ok(route.download && type.startsWith(route.download), `${route.path} declares no answer`);
  }
}

export function checkEvent(name, payload) {
  ok(EVENT_PAYLOADS[name], `routes/answers/events.js does not declare the event “${name}”`);
  checkAgainst(EVENT_PAYLOADS[name], payload, `The event “${name}”`);
}
