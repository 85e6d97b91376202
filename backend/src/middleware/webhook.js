import express from 'express';

/** A signature covers the very bytes that were sent, so they are not parsed here. */
export const readWebhookBody = express.raw({ type: () => true, limit: '1mb' });

/** As it was sent, since only the processor's module knows what to make of it. */
export const rawQueryOf = (req) => new URL(req.originalUrl, 'https://localhost').search.slice(1);

export const webhookMessageOf = (req) => ({
  body: req.body ?? Buffer.alloc(0),
  headers: req.headers,
  query: rawQueryOf(req),
});
