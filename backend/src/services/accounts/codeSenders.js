import { isLoopback } from '../../config/settings.js';

// The libraries are loaded when a code is sent, so that no other command waits for them.

const TIMEOUT_MS = 10_000;

function mailSender({ smtpUrl, mailFrom }) {
  const { username, hostname } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  const from = mailFrom ?? (account.includes('@') ? account : `no-reply@${hostname}`);
  const connection = {
    url: smtpUrl,
    // A code must not cross a network in the clear, and a local relay has no certificate to check.
    requireTLS: !isLoopback(smtpUrl),
    ignoreTLS: isLoopback(smtpUrl),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return async (address, text) => {
    const { createTransport } = await import('nodemailer');
    const message = { from, to: { address }, subject: 'Your sign-in code', text };
    return createTransport(connection).sendMail(message);
  };
}

function smsSender({ smsGatewayUrl }) {
  const options = { timeout: TIMEOUT_MS, maxRedirects: 0, proxy: false };
  return async (to, text) => {
    const { default: axios } = await import('axios');
    return axios.post(smsGatewayUrl, { to, text }, options);
  };
}

/** A `send(to, text)` for each kind of contact that is configured. */
export const createCodeSenders = (settings) => ({
  email: settings.smtpUrl && mailSender(settings),
  phone: settings.smsGatewayUrl && smsSender(settings),
});
