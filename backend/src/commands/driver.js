import { approveAsOperator } from '../services/members/membership.js';
import { contactOf, say, withContext } from './terminal.js';

export const approve = (contact) =>
  withContext(async (ctx) => {
    const user = await approveAsOperator(ctx, contact);
    const { coopId, status, pendingVehicle } = user.driver;
    const isChange = status === 'approved' && pendingVehicle;
    const { vehicleMake, vehicleModel, plate } = isChange ? pendingVehicle : user.driver;
    const coop = await ctx.coops.get(coopId);
    say(
      `${user.name || contactOf(user)} drives for ${coop.name}: ${vehicleMake} ${vehicleModel}, ${plate}.`,
      isChange && 'Their change of vehicle is approved.',
      status === 'approved' && !isChange && 'They were approved already.',
      status !== 'approved' &&
        'It is recorded that the operator checked their licence and experience.',
    );
  });
