import { acceptOffer, goOnline } from './driving.js';
import { apiDriver, giveRiderCard } from './apiPeople.js';
import { reachQuote, request } from './riding.js';
import { expectHeading } from './screen.js';
import { DROP } from './town.js';

/** `card` is a token of the fake processor. */
export async function riderAtQuote(town, card) {
  await giveRiderCard(town, card);
  const rider = await town.signIn('rider');
  await reachQuote(rider, DROP);
  return rider;
}

export async function onlineDriver(town, at) {
  const driver = await town.signIn('driver', at);
  await goOnline(town, driver);
  return driver;
}

/** An accepted ride with both people in a browser. */
export async function matchedPair(town, driverAt) {
  const [rider, driver] = await Promise.all([riderAtQuote(town), onlineDriver(town, driverAt)]);
  await acceptOffer(town, driver, () => request(rider));
  await expectHeading(rider, 'Your driver is arriving');
  return { rider, driver };
}

/** A rider in a browser, whose driver uses the API to do `action`: 'accept' or 'serve'. */
export async function riderWhoseDriverDid(town, action, card) {
  const [rider, driver] = await Promise.all([riderAtQuote(town, card), apiDriver(town)]);
  await driver[action](() => request(rider));
  await expectHeading(rider, action === 'serve' ? 'You have arrived' : 'Your driver is arriving');
  return { rider, driver };
}
