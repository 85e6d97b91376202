import helmet from 'helmet';
import { Refusal } from '../refusal.js';

/** Only the demo and tests run with neither TLS nor a proxy; `serve` refuses to. */
const isEncrypted = (settings) => Boolean(settings.tlsCert || settings.trustProxy);

export function arrivedSafely(settings, request) {
  if (!settings.trustProxy || request.socket.encrypted) return true;
  return request.headers['x-forwarded-proto']?.split(',')[0].trim() === 'https';
}

export const requireHttps = (settings) => (req, res, next) => {
  if (arrivedSafely(settings, req)) return next();
  throw new Refusal(403, 'https_required', 'This service answers over HTTPS only.');
};

/** The policy also keeps the browser app from contacting anything but this server. */
export const securityHeaders = (settings) =>
  helmet({
    strictTransportSecurity: isEncrypted(settings) && { includeSubDomains: false },
    crossOriginResourcePolicy: { policy: settings.corsOrigin ? 'cross-origin' : 'same-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
