import axios from 'axios';
import nodemailer from 'nodemailer';
import { isLoopback } from '../../config/settings.js';

const TIMEOUT_MS = 10_000;

function mailSender({ smtpUrl, mailFrom }) {
  const { username, hostname } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  const from = mailFrom ?? (account.includes('@') ? account : `no-reply@${hostname}`);
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // A code must not cross a network in the clear, and a local relay has no certificate to check.
    requireTLS: !isLoopback(smtpUrl),
    ignoreTLS: isLoopback(smtpUrl),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (address, text) =>
    transport.sendMail({ from, to: { address }, subject: 'Your sign-in code', text });
}

const smsSender =
  ({ smsGatewayUrl }) =>
  (to, text) =>
    axios.post(smsGatewayUrl, { to, text }, { timeout: TIMEOUT_MS, maxRedirects: 0, proxy: false });

/** A `send(to, text)` for each kind of contact that is configured. */
export const createCodeSenders = (settings) => ({
  email: settings.smtpUrl && mailSender(settings),
  phone: settings.smsGatewayUrl && smsSender(settings),
});
