import { tap } from '../support/demo.js';
import { apiUser } from '../support/apiPeople.js';
import { addCard, rate } from '../support/riding.js';
import { button, expectHeading, expectText, openTab } from '../support/screen.js';
import { riderWhoseDriverDid } from '../support/together.js';
import { expect, PICKUP, test } from '../support/town.js';

test('acceptance check 8: a rating counts once', async ({ town }) => {
  const { rider } = await riderWhoseDriverDid(town, 'serve');
  await rate(rider, 4);

  await openTab(rider, 'Trips');
  await tap(rider, PICKUP.label);
  await expect(rider.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(button(rider, 'Submit')).toBeHidden();

  const { id, driverId } = await town.latestRide();
  const sameRider = await apiUser(town, 'rider');
  await expect(sameRider.post(`/rides/${id}/rating`, { stars: 1 })).rejects.toMatchObject({
    status: 409,
    body: { code: 'already_rated' },
  });

  const driver = await town.signIn('driver');
  await openTab(driver, 'Profile');
  await expect(driver.getByRole('img', { name: 'Rated 4.0 of 5' })).toBeVisible();
  const rated = await town.db.user.findUnique({ where: { id: driverId } });
  expect(rated).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('acceptance check 11: deleting signs out, and an admin marks it done', async ({ town }) => {
  const requests = () => town.db.deletionRequest.findMany({ include: { user: true } });
  const rider = await town.signIn('rider');
  await addCard(rider);
  await openTab(rider, 'Profile');
  await tap(rider, 'Delete my data');
  await tap(rider, 'Delete and sign out');

  await expectHeading(rider, 'Co Op Rideshare');
  expect(await requests()).toMatchObject([{ status: 'open', user: { name: 'Maja Lind' } }]);

  const admin = await town.signIn('admin');
  await openTab(admin, 'Admin');
  await tap(admin, 'Deletion requests, 1 waiting');
  await tap(admin, 'Mark done: Maja Lind');
  await tap(admin, 'Delete now');

  await expectText(admin, 'No deletion requests');
  expect(await requests()).toMatchObject([
    { status: 'done', user: { name: 'Deleted user', email: null } },
  ]);
  expect(await town.db.paymentMethod.count()).toBe(0);
});
