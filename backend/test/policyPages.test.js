import { expect, test } from 'vitest';
import { PRIVACY_STATEMENT } from '../../common/privacy.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function read(path) {
  const response = await fetch(world.server.url + path);
  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  return response.text();
}

test.each(['/privacy', '/deletion'])(
  '%s names the co-op and its contact, as text',
  async (path) => {
    await world.db.coop.update({
      where: { id: world.coop.id },
      data: { name: 'Cabs & <b>Co</b>', contact: 'desk@example.org', revision: { increment: 1 } },
    });
    const page = await read(path);
    expect(page).toContain('Cabs &amp; &lt;b&gt;Co&lt;/b&gt;');
    expect(page).toContain('desk@example.org');
  },
);

test('the privacy policy says all that the app says', async () => {
  const page = await read('/privacy');
  for (const text of Object.values(PRIVACY_STATEMENT)) expect(page).toContain(text);
});
