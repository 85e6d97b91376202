import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { reason } from '../../../../common/fields.js';
import { editableAmount, formatMoney, parseAmount } from '../../../../common/money.js';
import { FormSheet } from '../../../components/FormSheet';
import { FormField, useZodForm } from '../../../components/kit/form';
import { useRefundRideMutation } from '../../../store/admin/endpoints';
import { typedAmount } from '../../../utils/typedAmount';

/** A sheet for `useAsk` that refunds all or part of what was paid for a ride. */
export function RefundSheet({ ride, onAnswer }) {
  const { amountRefundable: most, amountOwed, currency } = ride;
  const money = (amount) => formatMoney(amount, currency);
  const [refundRide] = useRefundRideMutation();
  // One key for as long as the sheet is open, so that a retry after a lost reply refunds once.
  const [key] = useState(() => nanoid());
  const amount = typedAmount(currency).pipe(
    z
      .number()
      .positive('Enter an amount above zero.')
      .max(most, `At most ${money(most)} can be refunded.`),
  );
  const form = useZodForm(z.object({ amount, reason }), {
    amount: editableAmount(most, currency),
    reason: '',
  });
  const { minor } = parseAmount(useWatch({ control: form.control, name: 'amount' }), currency);
  const debt =
    amountOwed > 0 ? ` A refund in full also writes off the ${money(amountOwed)} still owed.` : '';

  return (
    <FormSheet
      form={form}
      title="Refund this ride?"
      message={`Up to ${money(most)} can go back to the rider’s card.${debt} This cannot be undone.`}
      confirmLabel={
        minor === most ? 'Refund in full' : `Refund ${minor ? money(minor) : ''}`.trim()
      }
      danger
      save={({ amount: part, reason: why }) =>
        refundRide({ rideId: ride.id, key, reason: why, amount: part < most ? part : undefined })
      }
      onAnswer={onAnswer}
    >
      <FormField form={form} name="amount" label="Amount" suffix={currency} inputMode="decimal" />
      <FormField form={form} name="reason" label="Reason" multiline />
    </FormSheet>
  );
}
