import { client } from '../services/server/api';

const REFUSED = Symbol('refused');

export const refusal = (status, code, message, details) => ({
  [REFUSED]: status,
  code,
  message,
  ...details,
});
export const NO_CONNECTION = Symbol('no connection');
export const NO_ANSWER = () => new Promise(() => {});

let routes = [];
let received = [];

/** The `:name` parts of a pattern such as 'GET /rides/:id', or null when it does not match. */
function match(pattern, line) {
  const found = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(line);
  return found && { ...found.groups };
}

const callsTo = (pattern) =>
  received
    .map(({ line, ...call }) => ({ ...call, params: match(pattern, line) }))
    .filter((call) => call.params);

function answerTo({ line, ...call }) {
  const route = routes.findLast(({ pattern }) => match(pattern, line));
  if (!route) return refusal(404, 'not_found', `No stand-in for ${line}`);
  const { pattern, answer } = route;
  return typeof answer === 'function' ? answer({ ...call, params: match(pattern, line) }) : answer;
}

function privateQueryIn(headers) {
  const pairs = [...new URLSearchParams(headers['X-Private-Query'])];
  return Object.fromEntries(
    pairs.map(([name, text]) => [name, name === 'q' ? text : Number(text)]),
  );
}

const aborted = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve(NO_CONNECTION)));

client.defaults.adapter = async ({ method, url, params, data, headers, signal }) => {
  const call = {
    line: `${method.toUpperCase()} ${url}`,
    query: { ...params, ...privateQueryIn(headers) },
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers,
  };
  received.push(call);
  const answer = await Promise.race([answerTo(call), aborted(signal)]);
  if (answer === NO_CONNECTION) throw new Error('Network Error');
  return {
    status: answer?.[REFUSED] ?? 200,
    headers: { 'x-server-time': server.now?.() },
    data: JSON.stringify(answer ?? null),
  };
};

/** Stands in for the network under the app's own HTTP client. The latest answer given wins. */
export const server = {
  on: (pattern, answer) => routes.push({ pattern, answer }),
  calls: callsTo,
  /** Set it to a clock, and each answer carries that time. */
  now: null,
  reset() {
    routes = [{ pattern: 'GET /health', answer: {} }];
    received = [];
    server.now = null;
  },
};
