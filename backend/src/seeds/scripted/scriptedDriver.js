import { EVENT } from '../../../../common/events.js';
import { RIDE, isTracked, legOf } from '../../../../common/rides.js';
import { IDLE_PING_MS, MINUTE, SECOND, TRIP_PING_MS } from '../../../../common/rules.js';
import { fixesSince } from '../../../../common/simulatedDrive.js';
import { isRefused } from '../../apiClient.js';
import { createCar } from './car.js';
import { answerMessages } from './replies.js';

const ACCEPT_AFTER_MS = 4 * SECOND;
const BOARDING_MS = 20 * SECOND;
const GIVE_UP_WITHOUT_ROUTE_MS = 30 * SECOND;
/** An idle car jumps back to its taxi stand after this, unseen, so that the town stays covered. */
const BACK_AT_STAND_MS = 2 * MINUTE;
const PING_EARLY_MS = SECOND / 4;
const ANSWER_WITHIN_MS = 30 * SECOND;

/** A member driver who does what is due each time `act` is called. */
export async function startScriptedDriver({ api, socket }, clock, { stand, lastPosition }) {
  const car = createCar(lastPosition ?? stand);
  const reply = answerMessages({ api, socket }, 'driver');
  let profile = (await api.get('/me')).driver;
  let ride = null;
  let offer = null;
  let pingedAt = clock.now();
  let homeAt = 0;

  function hearOf(news) {
    if (news.id === ride?.id ? news.version < ride.version : !isTracked(news)) return;
    ride = isTracked(news) && news.driverId ? news : null;
    homeAt = clock.now() + BACK_AT_STAND_MS;
  }

  socket.on(EVENT.account, ({ driver }) => (profile = driver));
  socket.on(EVENT.offer, (news) => (offer = news));
  socket.on(EVENT.offerClosed, ({ offerId }) => offer?.id === offerId && (offer = null));
  socket.on(EVENT.ride, hearOf);
  socket.on(EVENT.route, (route) => car.follow(route, clock.now()));

  async function resync() {
    ride = await api.get('/rides/active');
    const { route } = ride ? await api.get(`/rides/${ride.id}/live`) : {};
    const quoted = ride?.status === RIDE.inProgress && {
      id: ride.polyline,
      leg: 'drop',
      polyline: ride.polyline,
      turns: [],
    };
    car.follow(route ?? (quoted || null), clock.now());
  }

  async function ping({ stored }) {
    const now = clock.now();
    const interval = ride ? TRIP_PING_MS : IDLE_PING_MS;
    if (!ride && !profile.online) return;
    if (!stored && now - pingedAt < interval - PING_EARLY_MS) return;
    const pings = fixesSince(car.drive, ride ? pingedAt : now, now);
    pingedAt = now;
    if (stored || pings.length > 1) ({ offer } = await api.post('/driver/pings', { pings }));
    else socket.emit(EVENT.ping, pings[0]);
  }

  const post = (action, body = {}) => api.post(`/rides/${ride.id}/${action}`, body);

  async function accept() {
    const answer = { offerId: offer.id, accept: true };
    offer = null;
    await socket.timeout(ANSWER_WITHIN_MS).emitWithAck(EVENT.offerResponse, answer);
  }

  async function complete() {
    const { id } = await post('complete', { tappedAt: car.drive.arriveAt });
    await api.post(`/rides/${id}/rating`, { stars: 5 });
  }

  function returnToStand() {
    homeAt = Infinity;
    car.parkAt(stand);
    return ping({ stored: true });
  }

  /** The next thing to do, and when. */
  function nextStep() {
    if (!ride && offer) return [Date.parse(offer.sentAt) + ACCEPT_AFTER_MS, accept];
    if (!ride) return [homeAt, returnToStand];
    const { status, pendingDestination: change } = ride;
    if (change) return [0, () => post('destination/acknowledge', { quoteId: change.quoteId })];
    if (status === RIDE.arrived) {
      return [Date.parse(ride.arrivedAt) + BOARDING_MS, () => post('start')];
    }
    if (car.route?.leg !== legOf(ride)) {
      return [Date.parse(ride.acceptedAt) + GIVE_UP_WITHOUT_ROUTE_MS, () => post('cancel')];
    }
    return [car.drive.arriveAt, status === RIDE.accepted ? () => post('arrive') : complete];
  }

  async function setOnline(online) {
    if (ride || offer || profile.status !== 'approved' || profile.online === online) return;
    profile = await api.put('/driver/online', { online });
    await ping({ stored: true });
  }

  /** With `stored`, the server has this driver's position by the time it resolves. */
  async function act({ onDuty, stored }) {
    if (!ride) car.follow(null, clock.now());
    await reply();
    await setOnline(onDuty);
    const isDue = () => nextStep()[0] <= clock.now();
    const wasDue = isDue();
    await ping({ stored: stored || wasDue });
    if (!wasDue || !isDue()) return;
    await nextStep()[1]();
    await resync();
  }

  await resync();
  return {
    dueAt: () => nextStep()[0],
    // A refusal means that the rider or an admin got there first.
    act: (options) =>
      act(options).catch((error) => (isRefused(error) ? resync() : Promise.reject(error))),
  };
}
