import { request } from './api';
import { readEndedTokens, readToken, writeEndedTokens } from './tokenStorage';

// A sign-in that is left without a connection is kept aside until the server has ended it too.

const endedTokens = async () => (await readEndedTokens())?.split(' ').filter(Boolean) ?? [];

export async function rememberSignOut() {
  await writeEndedTokens([...(await endedTokens()), await readToken()].join(' '));
}

export async function sendSignOuts() {
  for (const token of await endedTokens()) {
    const failure = await request({ url: '/auth/sign-out', method: 'POST', token }).then(
      () => null,
      (error) => error,
    );
    if (failure && failure.code !== 'signed_out') return;
    await writeEndedTokens((await endedTokens()).filter((other) => other !== token).join(' '));
  }
}
