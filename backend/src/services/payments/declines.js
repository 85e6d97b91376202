import { Refusal } from '../../refusal.js';

/** The decline codes that are no fault of the card. All but the first are given by this server. */
export const DECLINE = Object.freeze({
  tooSmall: 'amount_too_small',
  riderAbsent: 'authentication_required',
  abandoned: 'abandoned',
  notSent: 'not_sent',
  cardRemoved: 'card_removed',
  cardNotShared: 'card_not_shared',
  overturned: 'overturned',
  reversed: 'reversed',
});

export const blamesCard = (code) => !Object.values(DECLINE).includes(code);

const MESSAGES = {
  [DECLINE.riderAbsent]:
    'Your bank wants you to confirm this payment. Update the app, or try another card.',
  [DECLINE.cardNotShared]: 'That card was saved with another co-op. Add it here to use it.',
};

export const cardDeclined = ({ declineCode }) =>
  new Refusal(
    402,
    'card_declined',
    MESSAGES[declineCode] ?? 'Your card was declined. Try another card.',
  );
