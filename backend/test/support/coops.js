import sharp from 'sharp';
import { TOWN } from './tinyTown.js';

export const VEHICLE = { vehicleMake: 'Skoda', vehicleModel: 'Octavia', plate: 'FL777', seats: 4 };

/** The co-op east of the world's own. They share the border at 15 km. */
export const addNeighbour = (world) =>
  world.addCoop({
    name: 'East End Co-op',
    areaPolygon: TOWN.area(15_000, 0, 20_000, 4000),
    country: 'AT',
    currency: 'EUR',
    timezone: 'Europe/Vienna',
    createdAt: new Date(world.clock.now() + 1),
    rates: { baseFare: 400, perKm: 200, perMin: 30, minFare: 700, cancelFee: 500 },
  });

export const apply = (person, coop, vehicle) =>
  person.post('/driver/application', { coopId: coop.id, ...VEHICLE, ...vehicle });

export const decide = (admin, member, status, reason) =>
  admin.put(`/admin/drivers/${member.id}`, { status, reason });

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'me.jpg');
  return form;
}

export const uploadPhoto = async (person, image = picture().jpeg()) =>
  person.put('/me/photo', photoForm(await image.toBuffer()));

export const ids = (items, key = 'id') => items.map((item) => item[key]);
