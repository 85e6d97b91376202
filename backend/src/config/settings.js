import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { Refusal, parseOrRefuse } from '../refusal.js';

const wholeNumber = (message, min, max) =>
  z.coerce.number(message).int(message).min(min, message).max(max, message);
const address = (message, protocol) => z.url({ protocol, error: message }).optional();

const environment = z.object({
  PORT: wholeNumber('Set PORT to a number from 0 to 65535.', 0, 65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default(join(homedir(), '.coop-rideshare')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Set DATABASE_URL to an address that starts with postgres://.')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: wholeNumber('Set TRUST_PROXY to the number of proxies in front.', 0, 10).default(0),
  SMTP_URL: address('Set SMTP_URL to an address that starts with smtps:// or smtp://.', /^smtps?$/),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: address('Set SMS_GATEWAY_URL to an https:// address.', /^https?$/),
  PAYMENT_PROCESSOR: z.string().optional(),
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
    paymentProcessor: values.PAYMENT_PROCESSOR,
    sessionSecret: values.SESSION_SECRET,
    corsOrigin: values.CORS_ORIGIN,
    logLevel: values.LOG_LEVEL,
  };
}

export const isLoopback = (url) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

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
