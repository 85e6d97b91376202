import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { RATE_NAMES, minorUnits } from '../../../common/fields.js';
import { formatMoney, parseAmount } from '../../../common/money.js';
import { Refusal, parseOrRefuse } from '../refusal.js';
import { changeableDetails, currencyCode } from '../services/coops/details.js';
import { describeDamage } from '../services/coops/openMaps.js';
import { describeCoops } from '../services/flows/coopList.js';
import { foundCoop, foundingDetails } from '../services/flows/founding.js';
import { changeArea, changeDetails, changeMap, chooseCoop } from '../services/coops/upkeep.js';
import { readArea, readReach } from './mapOptions.js';
import { contactOf, say, withContext, withProgress } from './terminal.js';

const flagOf = (name) => `--${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`;

function readRate(name, typed, currency) {
  const { minor, error } = parseAmount(typed, currency);
  const problem = error ?? minorUnits.safeParse(minor).error?.issues.at(-1).message;
  if (problem) throw new Refusal(400, 'invalid', `${flagOf(name)} ${typed}: ${problem}`);
  return minor;
}

const count = (number) => number.toLocaleString('en');

function describeImport({ summary, reused, mended, roadsInArea, isWhole, reachKm }) {
  const contents = Object.entries(summary).map(([kind, number]) => `${count(number)} ${kind}`);
  const verb = reused ? 'Reused the map imported before' : 'Imported';
  return [
    mended && `The earlier import was replaced, because ${mended}.`,
    `${verb}: ${contents.join(', ')}. ${count(roadsInArea)} of the roads are in the area.`,
    isWhole
      ? `Kept the whole extract, which lies within ${reachKm} km of the area.`
      : `Kept the area and ${reachKm} km around it, and left out the rest of the extract (see --reach).`,
  ];
}

function describeRates(rates, currency) {
  const [base, km, minute, minimum, fee] = RATE_NAMES.map((name) =>
    formatMoney(rates[name], currency),
  );
  return `${base} + ${km} a km + ${minute} a minute, at least ${minimum}; late cancelling ${fee}`;
}

const describeDetails = ({ contact, taxiLanes, legalLine, taxPercent }) => [
  `  contact  ${contact ?? 'none'}`,
  `  routes   ${taxiLanes ? 'may use' : 'keep off'} taxi lanes`,
  `  receipts ${legalLine ?? 'no legal line'}; ${taxPercent === null ? 'no' : `${taxPercent}%`} tax shown`,
];

export async function create(options) {
  const currency = parseOrRefuse(currencyCode, options.currency);
  const rates = Object.fromEntries(
    RATE_NAMES.map((name) => [name, readRate(name, options[name], currency)]),
  );
  // Checked before the database opens, so that a slip of the keyboard costs no wait.
  const details = parseOrRefuse(foundingDetails, { ...options, rates });
  const reachKm = readReach(options.reach);
  const { area, description } = await readArea(options);

  await withContext(async (ctx) => {
    const { coop, admin, map } = await withProgress((onProgress) =>
      foundCoop(ctx, { ...details, area, reachKm, mapFile: options.map, onProgress }),
    );
    say(
      `Founded ${coop.name} (${coop.country}, ${coop.currency}, ${coop.timezone}), id ${coop.id}.`,
      description && `Area: ${description}.`,
      ...describeImport(map),
      `Fares: ${describeRates(rates, currency)}.`,
      !ctx.processor &&
        `PAYMENT_PROCESSOR is not set, so the check that it serves ${coop.currency} in ${coop.country} is deferred until the service starts.`,
      '',
      'Next:',
      '1. Start the service, unless it is running: coop-rideshare serve',
      `2. Sign in to the app as ${contactOf(admin)}, who has the Admin tab.`,
      '3. Have drivers apply in the app, and approve them there.',
    );
  });
}

export const list = () =>
  withContext(async (ctx) => {
    const coops = await describeCoops(ctx);
    if (coops.length === 0)
      say('There is no co-op yet. Found one with: coop-rideshare coop create');
    for (const { admins, members, fareTable, mapDamage, ...coop } of coops) {
      say(
        `${coop.name} (${coop.country}, ${coop.currency}, ${coop.timezone})`,
        `  id       ${coop.id}`,
        `  admins   ${admins.map(contactOf).join(', ') || 'none'}`,
        `  members  ${members.approved ?? 0} approved, ${members.pending ?? 0} waiting`,
        `  fares    ${describeRates(fareTable, coop.currency)}`,
        ...describeDetails(coop),
        `  map      ${join(ctx.settings.mapsDir, coop.mapId)}`,
        mapDamage && `  STOPPED  ${describeDamage(ctx.settings, coop, mapDamage)}`,
      );
    }
  });

export async function set(options) {
  const details = parseOrRefuse(changeableDetails, options);
  if (Object.keys(details).length === 0) {
    const flags = Object.keys(changeableDetails.shape).map(flagOf);
    throw new Refusal(400, 'invalid', `Give what to change: ${flags.join(', ')}.`);
  }
  await withContext(async (ctx) => {
    const coop = await changeDetails(ctx, await chooseCoop(ctx, options.coop), details);
    say(`Saved ${coop.name}.`, ...describeDetails(coop));
  });
}

async function importAgain(options, { area, description } = {}) {
  const reachKm = readReach(options.reach);
  await withContext(async (ctx) => {
    const coop = await chooseCoop(ctx, options.coop);
    const map = await withProgress((onProgress) =>
      changeMap(ctx, coop, { mapFile: options.map, area, reachKm, onProgress }),
    );
    const oldIsUsed = (await ctx.coops.all()).some(({ mapId }) => mapId === coop.mapId);
    const oldFolder = join(ctx.settings.mapsDir, coop.mapId);
    say(
      `${coop.name} now ${area ? 'serves the new area and ' : ''}uses ${options.map}.`,
      description && `Area: ${description}.`,
      ...describeImport(map),
      !oldIsUsed &&
        existsSync(oldFolder) &&
        `No co-op uses ${oldFolder} any more. You can delete it once the rides under way have ended.`,
    );
  });
}

export const setMap = (options) => importAgain(options);

export async function setArea(options) {
  if (options.map) return importAgain(options, await readArea(options));
  if (options.reach) throw new Refusal(400, 'invalid', '--reach needs --map, to import it again.');
  const { area } = await readArea(options);
  await withContext(async (ctx) => {
    const coop = await chooseCoop(ctx, options.coop);
    const { roadsInArea, shortReachKm } = await changeArea(ctx, coop, area);
    say(
      `${coop.name} now serves the new area, which has ${count(roadsInArea)} roads.`,
      shortReachKm !== undefined &&
        `In places its map ends ${shortReachKm} km past the new area. For the full reach, import the map again: coop-rideshare coop set-map --map FILE`,
    );
  });
}
