import { screen, within } from '@testing-library/react-native';
import { encodePoints } from '../../common/routeLine.js';
import { FREE_CANCEL_MS, RATING_WINDOW_MS } from '../../common/rules.js';
import { aRide } from './fixtures';

const METRES_PER_DEGREE = 111_380;
const inMs = (ms) => new Date(Date.now() + ms).toISOString();

/** A point on the straight road that leads north to the pickup of `aRide`. */
export const onRoad = (metresToGo) => ({ lat: 57.7 - metresToGo / METRES_PER_DEGREE, lng: 11.95 });
export const metresToGo = ({ latitude }) => (57.7 - latitude) * METRES_PER_DEGREE;

export const DRIVER = {
  id: 'driver-1',
  name: 'Amir Lund',
  photoUrl: null,
  ratingAvg: 4.9,
  ratingCount: 31,
  vehicleMake: 'Volvo',
  vehicleModel: 'V60',
  plate: 'MLB482',
};

export const anAcceptedRide = (over) =>
  aRide({
    version: 2,
    status: 'accepted',
    driverId: DRIVER.id,
    driver: DRIVER,
    acceptedAt: inMs(0),
    freeCancelUntil: inMs(FREE_CANCEL_MS),
    ...over,
  });

export const aCharge = (kind, amount, over) => ({
  kind,
  amount,
  status: 'succeeded',
  brand: 'Visa',
  last4: '4242',
  createdAt: inMs(0),
  ...over,
});

export const aCompletedRide = (over) =>
  anAcceptedRide({
    version: 5,
    status: 'completed',
    finalFare: 1000,
    amountDue: 1000,
    amountCollected: 1000,
    distanceSource: 'metered',
    paymentStatus: 'captured',
    charges: [aCharge('authorize', 1000), aCharge('capture', 1000)],
    endedAt: inMs(0),
    rateUntil: inMs(RATING_WINDOW_MS),
    ...over,
  });

export const aRoute = (over) => ({
  id: 'route-1',
  rideId: 'ride-1',
  leg: 'pickup',
  polyline: encodePoints([onRoad(2000), onRoad(1000), onRoad(0)]),
  km: 2,
  minutes: 4,
  turns: [],
  ...over,
});

export const aLocation = (metres, over) => ({
  rideId: 'ride-1',
  ...onRoad(metres),
  heading: 0,
  speed: 10,
  ts: Date.now(),
  serverTime: Date.now(),
  etaMin: metres / 500,
  routeId: 'route-1',
  ...over,
});

/** The props of the car's marker, or undefined while there is no car on the map. */
export const carMarker = () =>
  screen.queryAllByTestId('marker').find((marker) => within(marker).queryByTestId('car'))?.props;
