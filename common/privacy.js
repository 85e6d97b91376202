import { DELETION_DAYS } from './rules.js';

/** What the app and the public page tell a person about their data, by subject. */
export const PRIVACY_STATEMENT = {
  'What is kept':
    'Your name, photo and phone number or e-mail, your trips, ratings and reported problems, and the brand and last four digits of your cards. For drivers, also the vehicle, the earnings and the last position. Notes and messages are deleted when the ride ends.',
  'Who sees it':
    'Those you share a ride with see the trip and your name, photo and rating, never your phone number or e-mail. The co-op’s admins see its rides and who gave which rating, and the contact of its drivers and of a rider who reports a problem.',
  Location:
    'A driver is followed only while online, also with the screen locked, and is shown only to their own rider. A trip’s trace is deleted once it is priced. Riders are not followed.',
  'Outside the co-op':
    'The payment processor handles your card, and a mail or text service sends your sign-in code. The co-op gives nothing to advertisers or analytics firms.',
  'Google’s map':
    'The phone apps show a Google map. To improve its services, Google collects your network address, an identifier, the phone’s model and system, crash and performance reports, and how the map is moved and zoomed. The browser app uses nothing from Google.',
};

export const WHAT_DELETION_DOES = `You are signed out everywhere at once. Within ${DELETION_DAYS} days your name, contacts, photo, cards, vehicle, comments and the places you rode to are deleted. Amounts and dates of rides stay, without your name.`;
