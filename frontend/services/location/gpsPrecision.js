import { Accuracy } from 'expo-location';

/** The defaults are accurate to about 100 m and go silent in a parked car. */
export const PRECISE = { accuracy: Accuracy.Highest, distanceInterval: 0 };
