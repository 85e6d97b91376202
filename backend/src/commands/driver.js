import { approveAsOperator } from '../services/members/membership.js';
import { contactOf, say, withContext } from './terminal.js';

export const approve = (contact) =>
  withContext(async (ctx) => {
    const user = await approveAsOperator(ctx, contact);
    const { coopId, status, vehicleMake, vehicleModel, plate } = user.driver;
    const coop = await ctx.coops.get(coopId);
    say(
      `${user.name || contactOf(user)} drives for ${coop.name}: ${vehicleMake} ${vehicleModel}, ${plate}.`,
      status === 'approved'
        ? 'They were approved already.'
        : 'It is recorded that the operator checked their licence and experience.',
    );
  });
