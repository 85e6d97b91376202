import { z } from 'zod';
import { count, id, time } from './basics.js';
import { person, vehicle } from './people.js';

const status = z.enum(['pending', 'approved', 'rejected', 'suspended']);

export const memberNumber = z.int().nullable().describe('Given at the first approval');

export const driverProfile = z
  .object({
    userId: id,
    coopId: id,
    status,
    statusReason: z.string().nullable(),
    ...vehicle.shape,
    seats: count,
    pendingVehicle: vehicle.extend({ seats: count }).nullable().describe('Awaits approval'),
    vehicleRejection: z.string().nullable().describe('Why the last change was rejected'),
    online: z.boolean(),
    offlineReason: z.string().nullable(),
    handovers: count,
    lastSeenAt: time.nullable(),
  })
  .meta({ id: 'DriverProfile' });

const decision = z.object({
  status,
  reason: z.string().nullable(),
  changedPlate: z.string().optional().describe('On a decision about a change of vehicle'),
  licenceChecked: z.boolean(),
  byName: z.string().nullable(),
  createdAt: time,
});

export const member = driverProfile
  .extend({
    ...person.omit({ id: true }).shape,
    memberNumber,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    version: z.int(),
    samePlate: z
      .array(z.object({ userId: id, memberNumber, name: z.string() }))
      .describe('Others in the co-op with this plate'),
    decisions: z.array(decision),
  })
  .meta({ id: 'Member' });
