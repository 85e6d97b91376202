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
  ['Sara Nilsson', car('White', 'Volvo', 'EX40', 'GBG214')],
  ['Yusuf Demir', car('Silver', 'Toyota', 'Corolla', 'HSN907')],
  ['Elin Holm', car('Blue', 'Kia', 'Niro', 'ELH533')],
  ['Daniel Tesfay', car('Grey', 'Polestar', '2', 'DTF061')],
  ['Ingrid Sand', car('Green', 'Skoda', 'Octavia', 'ISD778')],
  ['Marko Ilic', car('Red', 'Volkswagen', 'ID.7', 'MKI340')],
].map(([name, vehicle]) => ({ ...scripted(name), role: 'driver', vehicle }));

export const SCRIPTED_RIDERS = ['Noah Ek', 'Leila Haddad', 'Olof Strand', 'Mei Larsson'].map(
  (name) => ({ ...scripted(name), role: 'rider' }),
);
