import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../../../common/rules.js';
import { Notifier } from '../../services/alerts/Notifier';
import { appForegrounded, appLeft, connectionChanged } from '../../store/connection/slice';
import { aRide } from '../../test/fixtures';
import { aCompletedRide, aLocation, anAcceptedRide, aRoute, DRIVER } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, press } from '../../test/render';
import { renderRide, serverSends } from '../../test/renderRide';
import { server } from '../../test/server';

const now = () => new Date().toISOString();
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const underWay = (over) => anAcceptedRide({ status: 'in_progress', startedAt: now(), ...over });
const OPEN = { status: 'open', outcome: null, reply: null };

let sounds;
beforeEach(() => {
  server.on('GET /rides/:id/live', { route: aRoute(), location: aLocation(2000) });
  const notify = jest.spyOn(Notifier, 'notify');
  sounds = () => notify.mock.calls.map(([{ sound }]) => sound);
});

test('a car that is far off has not arrived, and the wait shows once it has', async () => {
  await renderRide(anAcceptedRide());
  await serverSends('ride', anAcceptedRide({ version: 3, status: 'arrived', waitingSince: null }));
  shows('Your driver is arriving');
  expect(sounds()).toEqual([]);

  await serverSends('ride', anAcceptedRide({ version: 4, status: 'arrived', waitingSince: now() }));
  await advance(90_000);
  shows('Amir is here');
  expect(screen.getAllByText(/MLB482/)).toHaveLength(1);
  expect(screen.getByLabelText(/^Waited 1:3\d/)).toBeOnTheScreen();
  expect(sounds()).toEqual(['good']);
});

test('a rider who looked away still learns of the cancel, and sees the new car’s colour', async () => {
  await renderRide(anAcceptedRide());
  await serverSends('ride', aRide({ version: 3, redispatched: true }));
  const driver = { ...DRIVER, id: 'driver-2', name: 'Sara Ek', vehicleColour: 'Blue' };
  await serverSends(
    'ride',
    anAcceptedRide({ version: 4, redispatched: true, driverId: driver.id, driver }),
  );
  await advance(20_000);
  shows('Your first driver could not take you. Your car is now the Blue Volvo V60 · MLB482');
  expect(sounds()).toEqual(['warning', 'good']);

  await press('Close: Sara is on the way');
  expect(screen.queryByText(/first driver/)).toBeNull();
});

test('a pocketed phone has a notice for a minute before the car, and corrects it', async () => {
  const { store } = await renderRide(anAcceptedRide());
  const dueInSeconds = () => phone.scheduled.map(({ seconds }) => Math.round(seconds));
  await act(() => store.dispatch(appLeft()));
  expect(phone.scheduled[0].body).toMatch('This is an estimate');
  expect(dueInSeconds()).toEqual([180]);

  await serverSends('driver:location', aLocation(2000, { etaMin: 7 }));
  expect(dueInSeconds()).toEqual([360]);
  await act(() => store.dispatch(appForegrounded()));
  expect(phone.scheduled).toEqual([]);

  await act(() => store.dispatch(appLeft()));
  await serverSends('ride', aRide({ version: 3, redispatched: true }));
  expect(phone.scheduled).toEqual([]);
});

test('after a no-show, the rider is asked whether they still want the ride', async () => {
  server.on('POST /rides/:id/search-again', aRide({ version: 5, redispatched: true }));
  await renderRide(aRide({ version: 4, redispatched: true, awaitingRider: true }));
  shows('Your driver could not find you');
  await press('Find another driver');
  shows('Finding another driver');
  shows('Please wait at Market Square');
  expect(screen.queryByText(/had to cancel/)).toBeNull();
});

test('a cancel without signal stays plainly undone, and then takes one tap', async () => {
  const { store } = await renderRide(anAcceptedRide());
  await act(() => store.dispatch(connectionChanged(false)));
  await press('Cancel ride');
  await press('Cancel for free');
  await advance(3 * MINUTE);
  shows('Your ride is not cancelled');

  await act(() => store.dispatch(connectionChanged(true)));
  await advance(1000);
  expect(server.calls('POST /rides/:id/cancel')).toEqual([]);
  await press('Cancel now and pay €3.00');
  expect(server.calls('POST /rides/:id/cancel')[0].body).toEqual({ acceptedFee: 300 });
});

test('the rider can end a trip after five minutes without word from the car', async () => {
  server.on('POST /rides/:id/end', aCompletedRide({ endReason: 'rider', review: OPEN }));
  await renderRide(underWay());
  await advance(5 * MINUTE - 2000);
  expect(screen.queryByRole('button', { name: 'End the trip' })).toBeNull();
  await advance(3000);
  shows('Your driver’s phone has been silent for five minutes');
  expect(screen.queryByRole('button', { name: 'Change destination' })).toBeNull();
  await press('End the trip');
  await press('End trip');
  shows('Trip ended');
  shows('Under review');
});

test('a rider whose trip started without them can say so at once', async () => {
  server.on('POST /rides/:id/problem', ({ body }) => underWay({ version: 3, problems: [body] }));
  await renderRide(underWay());
  await press('Not in the car?');
  await press('Tell the co-op');
  expect(server.calls('POST /rides/:id/problem')[0].body.text).toBe(
    'This trip started without me.',
  );
  shows('The co-op has been told');
});

describe('the receipt', () => {
  test('says that the trip was priced at the halt, and what awaits the co-op', async () => {
    const decideBy = '2030-01-15T12:00:00Z';
    await renderRide(
      aCompletedRide({ pricedAtStop: true, amountUndecided: 450, decideBy, review: OPEN }),
    );
    shows(/priced to where the car stopped/);
    shows(/€4.50 more is charged only if the co-op confirms it/);
  });

  test('takes a report of a problem, and shows its outcome', async () => {
    const problems = [{ from: 'rider', text: 'I left my bag' }];
    server.on('POST /rides/:id/problem', aCompletedRide({ version: 6, problems, review: OPEN }));
    await renderRide(aCompletedRide());
    await press('Report a problem');
    fireEvent.changeText(screen.getByLabelText('What went wrong?'), ' I left my bag ');
    await press('Send report');
    expect(server.calls('POST /rides/:id/problem')[0].body).toEqual({ text: 'I left my bag' });
    shows(/The co-op has your report/);

    const review = { status: 'closed', outcome: 'stands', reply: 'It is at our office.' };
    await serverSends('ride', aCompletedRide({ version: 7, problems, review }));
    shows(/The co-op says: “It is at our office.”/);
  });
});

test('news of an earlier ride that was driven without signal is told once', async () => {
  await renderRide(aRide({ id: 'ride-2' }));
  const offlineTrip = { km: 5, minutes: 10, fare: 1000 };
  const earlier = { offlineTrip, amountUndecided: 700, decideBy: now(), review: OPEN };
  for (const version of [8, 9]) await serverSends('ride', aCompletedRide({ ...earlier, version }));
  expect(Notifier.notify.mock.calls).toMatchObject([
    [{ body: expect.stringMatching('€7.00 more') }],
  ]);
});
