import { create } from 'axios';
import { SECOND } from '../../../common/rules.js';
import { SERVER_URL } from './address';
import { noteAnswerTime } from './clock';
import { readToken } from './tokenStorage';

export const REQUEST_TIMEOUT_MS = 15 * SECOND;

export const OFFLINE = { code: 'offline', message: 'No connection' };
const TIMEOUT = { code: 'timeout', message: 'The server is slow to answer. Try again.' };
const SERVER_FAULT = { code: 'server', message: 'The server had a problem. Try again.' };

export const client = create({
  baseURL: SERVER_URL,
  validateStatus: null,
  // Kept by the system, for when Android has stopped our own timer in the background. It cannot
  // replace that timer: Android reports it as a lost connection, and iOS counts idle time only.
  timeout: REQUEST_TIMEOUT_MS + SECOND,
});

let onSessionEnded = () => {};

export function whenSessionEnds(handler) {
  onSessionEnded = handler;
}

/** Our server, and not a proxy before it, said no, and would say so again. */
export const isRefusal = ({ status, code }) =>
  code !== SERVER_FAULT.code && status >= 400 && status < 500 && ![401, 408, 429].includes(status);

async function send(config) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await client.request({ ...config, signal: timeout.signal });
  } catch {
    throw timeout.signal.aborted ? TIMEOUT : OFFLINE;
  } finally {
    clearTimeout(timer);
  }
}

/** Proxies log URLs, so positions and what the rider searches for travel in a header. */
function asPrivateQuery(params) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return { 'X-Private-Query': pairs.join('&') };
}

/** Resolves to the resource, or throws a plain `{ status?, code, message }` fit for a toast. */
export async function request({ url, method = 'GET', body, params, privateParams, token: given }) {
  const token = given ?? (await readToken());
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  const { status, data, headers } = await send({
    url,
    method,
    params,
    data: body,
    headers: { ...authorization, ...(privateParams && asPrivateQuery(privateParams)) },
  });
  noteAnswerTime(Number(headers['x-server-time']));
  if (status < 300) return data === '' ? null : data;

  // A late answer to an earlier sign-in must not end the present one.
  if (data?.code === 'signed_out' && token === (await readToken())) onSessionEnded();
  throw { ...(data?.code ? data : SERVER_FAULT), status };
}
