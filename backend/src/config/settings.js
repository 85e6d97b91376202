import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parse as parseConnection } from 'pg-connection-string';
import { z } from 'zod';
import { Refusal, parseOrRefuse } from '../refusal.js';

const wholeNumber = (message, min, max) =>
  z.coerce.number(message).int(message).min(min, message).max(max, message);

export const ESCAPE_PASSWORD = 'In a password, write # as %23, / as %2F and ? as %3F.';

const hasNoFragment = (url) => !url.includes('#');

const address = (message, protocol) =>
  z
    .url({ protocol, error: `${message} ${ESCAPE_PASSWORD}` })
    .refine(hasNoFragment, `${message} ${ESCAPE_PASSWORD}`)
    .optional();

/** A shell would expand these, but a .env file does not. */
const path = (name) =>
  z
    .string()
    .refine(
      (typed) => !/^(\$|~[^/])/.test(typed),
      `Write ${name} as a whole path, or begin it with ~/.`,
    )
    .refine(
      (typed) => !typed.startsWith('~') || !existsSync(typed),
      `${name} begins with ~, which means your home folder, but a folder named ~ here has that path. ` +
        'Move what is in it to your home folder, or begin the setting with ./~ instead.',
    )
    .transform((typed) => typed.replace(/^~/, () => homedir()));

const isThisMachine = (host) => /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*|)$/.test(host);

/** The address as the database's driver reads it, or null if it cannot. */
function readConnection(url) {
  try {
    return hasNoFragment(url) && /^postgres(ql)?:\/\//.test(url) ? parseConnection(url) : null;
  } catch {
    return null;
  }
}

/** A database on another machine is reached over verified TLS, unless the address says otherwise. */
function withTlsByDefault(url) {
  const { host, ssl } = readConnection(url);
  if (ssl !== undefined || isThisMachine(host)) return url;
  return `${url}${url.includes('?') ? '&' : '?'}sslmode=verify-full`;
}

const environment = z.object({
  PORT: wholeNumber('Set PORT to a number from 0 to 65535.', 0, 65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: path('DATA_DIR').default(join(homedir(), '.coop-rideshare')),
  DATABASE_URL: z
    .string()
    .refine(
      readConnection,
      `Set DATABASE_URL to an address that starts with postgres://. ${ESCAPE_PASSWORD}`,
    )
    .transform(withTlsByDefault)
    .optional(),
  TLS_CERT: path('TLS_CERT').optional(),
  TLS_KEY: path('TLS_KEY').optional(),
  TRUST_PROXY: wholeNumber('Set TRUST_PROXY to the number of proxies in front.', 0, 10).default(0),
  SMTP_URL: address('Set SMTP_URL to an address that starts with smtps:// or smtp://.', /^smtps?$/),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: address('Set SMS_GATEWAY_URL to an https:// address.', /^https?$/),
  FOREIGN_CODES_PER_DAY: wholeNumber(
    'Set FOREIGN_CODES_PER_DAY to a whole number.',
    0,
    1e6,
  ).default(100),
  PAYMENT_PROCESSOR: path('PAYMENT_PROCESSOR').optional(),
  SESSION_SECRET: z
    .string()
    .min(32, 'Set SESSION_SECRET to 32 or more random characters, or unset it to have one made.')
    .optional(),
  CORS_ORIGIN: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'Set LOG_LEVEL to info, warn or error.')
    .default('info'),
});

export function readSettings(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const values = parseOrRefuse(environment, Object.fromEntries(given));
  const dataDir = resolve(values.DATA_DIR);
  return {
    port: values.PORT,
    // Behind a proxy the forwarded headers are believed, so nobody else should reach the port.
    host: values.HOST ?? (values.TLS_CERT ? '0.0.0.0' : '127.0.0.1'),
    dataDir,
    mapsDir: join(dataDir, 'maps'),
    databaseUrl: values.DATABASE_URL,
    inMemory: false,
    tlsCert: values.TLS_CERT,
    tlsKey: values.TLS_KEY,
    trustProxy: values.TRUST_PROXY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    smsGatewayUrl: values.SMS_GATEWAY_URL,
    foreignCodesPerDay: values.FOREIGN_CODES_PER_DAY,
    paymentProcessor: values.PAYMENT_PROCESSOR,
    sessionSecret: values.SESSION_SECRET,
    corsOrigin: values.CORS_ORIGIN,
    logLevel: values.LOG_LEVEL,
  };
}

export const isLoopback = (url) => isThisMachine(new URL(url).hostname);

/** Refuses to serve real people with a missing or unsafe setting, naming all of them at once. */
export function assertFitToServe(settings) {
  const { tlsCert, tlsKey, smsGatewayUrl, paymentProcessor } = settings;
  const problems = [
    !tlsCert !== !tlsKey && 'Set both TLS_CERT and TLS_KEY, each to the path of a PEM file.',
    !tlsCert &&
      !tlsKey &&
      !settings.trustProxy &&
      'Set TLS_CERT and TLS_KEY, or TRUST_PROXY to the number of HTTPS proxies in front.',
    !settings.smtpUrl &&
      !smsGatewayUrl &&
      'Set SMTP_URL, SMS_GATEWAY_URL or both, so that sign-in codes can be sent.',
    smsGatewayUrl?.startsWith('http:') &&
      !isLoopback(smsGatewayUrl) &&
      'Set SMS_GATEWAY_URL to an https:// address; plain http is only for this machine.',
    !paymentProcessor &&
      'Set PAYMENT_PROCESSOR to the path of your processor module, or to "fake" for a trial.',
    paymentProcessor &&
      paymentProcessor !== 'fake' &&
      !settings.databaseUrl &&
      'Set DATABASE_URL: real money needs PostgreSQL, as the embedded database does not survive a power cut.',
  ].filter(Boolean);
  if (problems.length > 0) throw new Refusal(400, 'bad_settings', problems.join('\n'));
}
