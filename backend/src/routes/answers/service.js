import { z } from 'zod';
import { place } from './basics.js';

export const apiDescription = z.looseObject({ openapi: z.string() });

export const health = z.object({ status: z.literal('ok') });

const demo = z.object({
  accounts: z.array(z.object({ role: z.string(), name: z.string(), contact: z.string() })),
  town: z.string(),
  place,
  scripted: z.boolean(),
});

export const config = z.object({
  signIn: z.object({ email: z.boolean(), phone: z.boolean() }),
  testCards: z.boolean(),
  demo: demo.nullable(),
});
