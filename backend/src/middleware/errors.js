import { diskFull } from '../config/diskSpace.js';
import { Refusal } from '../refusal.js';

export const SERVER_FAULT = {
  code: 'server',
  message: 'Something went wrong on our side. Please try again.',
};

export function refuseUnknownRoute() {
  throw new Refusal(404, 'not_found', 'There is nothing at this address.');
}

/** Express and its body parser mark the client's mistakes with a 4xx status. */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'That request is too large.');
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'invalid', 'The request body is not a valid JSON object.');
  }
  if (error.status >= 400 && error.status < 500 && (error.expose || error instanceof URIError)) {
    return new Refusal(error.status, 'invalid', 'That request could not be read.');
  }
  return null;
}

export const answerErrors = (ctx) => async (err, req, res, next) => {
  if (res.headersSent) return next(err);
  const refusal = asRefusal(err);
  if (refusal) return res.status(refusal.status).json(refusal);
  const request = { err, method: req.method, route: req.route?.path };
  if (await ctx.disk.explains(err)) {
    ctx.log.error(request, 'request failed: the disk is full');
    return res.status(503).json(diskFull());
  }
  ctx.log.error(request, 'request failed');
  res.status(500).json(SERVER_FAULT);
};
