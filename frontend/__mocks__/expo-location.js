/* global jest */
import { Platform } from 'react-native';
import { locationAt, phone } from '../test/phone';

export const Accuracy = { Highest: 5 };
export const ActivityType = { AutomotiveNavigation: 2 };

export async function getForegroundPermissionsAsync() {
  const [precise, rough] = Platform.OS === 'ios' ? ['full', 'reduced'] : ['fine', 'coarse'];
  return {
    status: phone.permission,
    [Platform.OS]: { accuracy: phone.approximate ? rough : precise },
  };
}

export function requestForegroundPermissionsAsync() {
  if (phone.permission === 'undetermined') phone.permission = phone.answer;
  return getForegroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => phone.locationOn;

function demandPermission() {
  if (phone.permission !== 'granted') throw new Error('Not authorized to use location services');
}

export async function watchPositionAsync(options, onLocation, onError) {
  demandPermission();
  const watch = { options, onLocation, onError };
  phone.watches.add(watch);
  if (phone.position) Promise.resolve(locationAt(phone.position)).then(onLocation);
  return { remove: () => phone.watches.delete(watch) };
}

export const startLocationUpdatesAsync = jest.fn(async (_name, options) => {
  demandPermission();
  phone.task = options;
});

export const hasStartedLocationUpdatesAsync = async () => phone.task !== null;

export async function stopLocationUpdatesAsync() {
  if (!phone.task) throw new Error('Task not found');
  phone.task = null;
}
