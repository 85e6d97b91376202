import { z } from 'zod';
import { parseAmount } from '../../common/money.js';

/** A form's rule for an amount as people type it. It gives minor units. */
export const typedAmount = (currency) =>
  z.string().transform((typed, context) => {
    const { minor, error } = parseAmount(typed, currency);
    if (error) context.addIssue(error);
    return minor;
  });
