import { addAdmin, removeAdmin } from '../services/coops/admins.js';
import { chooseCoop } from '../services/coops/upkeep.js';
import { contactOf, say, withContext } from './terminal.js';

export const add = (contact, options) =>
  withContext(async (ctx) => {
    const coop = await chooseCoop(ctx, options.coop);
    const user = await addAdmin(ctx, coop, contact);
    say(`${contactOf(user)} is an admin of ${coop.name}, and has the Admin tab once signed in.`);
  });

export const remove = (contact) =>
  withContext(async (ctx) => {
    const user = await removeAdmin(ctx, contact);
    say(`${contactOf(user)} is no longer an admin. Their account and any membership stay.`);
  });
