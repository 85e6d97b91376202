import { acceptOffer, goOnline } from './driving.js';
import { offstageDriver } from './offstage.js';
import { prepareRequest, request } from './riding.js';
import { expectHeading } from './screen.js';
import { DROP } from './town.js';

export async function riderAtQuote(town, last4) {
  const rider = await town.signIn('rider');
  await prepareRequest(rider, DROP, last4);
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

/** A rider in a browser, whose offstage driver has done `deed`: 'accept' or 'serve'. */
export async function riderWhoseDriverDid(town, deed, last4) {
  const [rider, driver] = await Promise.all([riderAtQuote(town, last4), offstageDriver(town)]);
  await driver[deed](() => request(rider));
  await expectHeading(rider, deed === 'serve' ? 'You have arrived' : 'Your driver is arriving');
  return { rider, driver };
}
