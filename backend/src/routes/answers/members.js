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
    online: z.boolean(),
    offlineReason: z.string().nullable(),
    handovers: count,
    lastSeenAt: time.nullable(),
  })
  .meta({ id: 'DriverProfile' });

const decision = z.object({
  status,
  reason: z.string().nullable(),
  licenceChecked: z.boolean(),
  byName: z.string().nullable(),
  createdAt: time,
});

export const member = driverProfile
  .extend({ ...person.omit({ id: true }).shape, memberNumber, decisions: z.array(decision) })
  .meta({ id: 'Member' });
