import { LANDMARKS } from './landmarks.js';

const at = (label) => LANDMARKS.find((landmark) => landmark.label === label);
const car = (vehicleColour, vehicleMake, vehicleModel, plate) => ({
  vehicleColour,
  vehicleMake,
  vehicleModel,
  plate,
  seats: 4,
});
const scripted = (name) => ({
  name,
  contact: `${name.toLowerCase().replace(' ', '.')}@scripted.example.org`,
});

/** Where a browser that is elsewhere is put, and where the car of a user who drives starts. */
export const PLACE_IN_TOWN = at('Järntorget');
export const DRIVER_START = at('Götaplatsen');

export const DEMO_ACCOUNTS = [
  { role: 'rider', name: 'Maja Lind', contact: 'rider@example.org' },
  {
    role: 'driver',
    name: 'Amir Lund',
    contact: 'driver@example.org',
    vehicle: car('Black', 'Volvo', 'V60', 'MLB482'),
  },
  { role: 'admin', name: 'Karin Berg', contact: 'admin@example.org' },
];

export const SCRIPTED_DRIVERS = [
  ['Sara Nilsson', car('White', 'Volvo', 'EX40', 'GBG214'), at('Ullevi')],
  ['Yusuf Demir', car('Silver', 'Toyota', 'Corolla', 'HSN907'), at('Masthugg Church')],
  ['Elin Holm', car('Blue', 'Kia', 'Niro', 'ELH533'), at('Chalmers University')],
  ['Daniel Tesfay', car('Grey', 'Polestar', '2', 'DTF061'), at('Backaplan')],
  ['Ingrid Sand', car('Green', 'Skoda', 'Octavia', 'ISD778'), at('Mariaplan')],
  ['Marko Ilic', car('Red', 'Volkswagen', 'ID.7', 'MKI340'), at('Eriksberg Crane')],
].map(([name, vehicle, stand]) => ({ ...scripted(name), role: 'driver', vehicle, stand }));

export const SCRIPTED_RIDERS = ['Noah Ek', 'Leila Haddad', 'Olof Strand', 'Mei Larsson'].map(
  (name) => ({ ...scripted(name), role: 'rider' }),
);
