import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { useWorld } from './support/world.js';

const world = useWorld();

const get = (path, encodings = 'gzip, br') =>
  fetch(`http://127.0.0.1:${world.server.port}${path}`, {
    headers: { 'Accept-Encoding': encodings },
  });

test('the app’s code goes out compressed as the browser can read it, to be kept', async () => {
  const [script] = /\/_expo\/[^"]*index-\w+\.js/.exec(await (await get('/')).text());
  const code = await readFile(new URL(`../../frontend/dist${script}`, import.meta.url), 'utf8');

  for (const [accepted, encoding] of Object.entries({ 'gzip, br': 'br', gzip: 'gzip' })) {
    const answer = await get(script, accepted);
    expect(answer.headers.get('content-encoding')).toBe(encoding);
    expect(answer.headers.get('content-type')).toContain('javascript');
    expect(answer.headers.get('cache-control')).toContain('immutable');
    expect((await answer.text()) === code).toBe(true);
  }
});

test.each(['/', '/app/home', '/sw.js', '/manifest.webmanifest'])(
  '%s is checked with the server each time, so that a release arrives',
  async (path) => {
    const answer = await get(path);
    expect(answer.status).toBe(200);
    expect(answer.headers.get('cache-control')).toContain('max-age=0');
  },
);
