import { Refusal } from '../../refusal.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { findUserByContact, parseContact } from './contacts.js';

/** A command reaches no sockets itself, so it leaves the news for a running server to pass on. */
export const leaveAccountNews = (db, userId, now) =>
  schedule(db, DEADLINE.accountNews, userId, now);

/** The account that signs in with a contact as an operator types it, with its driver profile. */
export async function findAccount(db, typed, countries) {
  const contact = parseContact(typed, countries);
  const user = await findUserByContact(db, contact, { driver: true });
  if (!user) throw new Refusal(404, 'not_found', `Nobody signs in as ${contact.value}.`);
  return user;
}
