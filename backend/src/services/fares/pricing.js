import { FARE_CAP_PERCENT, FARE_FLOOR_PERCENT } from '../../../../common/rules.js';

// All fare arithmetic is here, in integers: km in hundredths, minutes in tenths.

const hundredthsToUnits = (hundredths) => Math.floor((hundredths + 50) / 100);
const adjustment = (kind, amount) => (amount === 0 ? [] : [{ kind, amount }]);

/** Prices the figures as they are shown. The lines always add up to the fare. */
export function priceTrip(rates, trip) {
  const kmHundredths = Math.round(trip.km * 100);
  const minuteTenths = Math.round(trip.minutes * 10);
  const km = kmHundredths / 100;
  const minutes = minuteTenths / 10;

  const distance = hundredthsToUnits(rates.perKm * kmHundredths);
  // The total is rounded once, so the time line takes whatever the rounding leaves.
  const metered = hundredthsToUnits(rates.perKm * kmHundredths + rates.perMin * minuteTenths * 10);
  const formula = rates.baseFare + metered;
  const fare = Math.max(rates.minFare, formula);
  const lines = [
    { kind: 'base', amount: rates.baseFare },
    { kind: 'distance', amount: distance, quantity: km, rate: rates.perKm },
    { kind: 'time', amount: metered - distance, quantity: minutes, rate: rates.perMin },
    ...adjustment('minimum', fare - formula),
  ];
  return { km, minutes, fare, lines };
}

/** What a quote can end up costing. A changed destination lifts the cap, and `max` is null. */
export const fareRange = (rates, quotedFare, { uncapped = false } = {}) => ({
  min: Math.max(rates.minFare, Math.ceil((quotedFare * FARE_FLOOR_PERCENT) / 100)),
  max: uncapped ? null : Math.floor((quotedFare * FARE_CAP_PERCENT) / 100),
});

export const rangeOfRide = (ride) =>
  fareRange(ride.rates, ride.quotedFare, { uncapped: ride.destinationChanged });

export function priceFinishedTrip(ride, actual) {
  const priced = priceTrip(ride.rates, actual);
  const { min, max } = rangeOfRide(ride);
  const fare = Math.min(Math.max(priced.fare, min), max ?? Infinity);
  const limit = adjustment(fare < priced.fare ? 'cap' : 'floor', fare - priced.fare);
  return { ...priced, fare, lines: [...priced.lines, ...limit] };
}
