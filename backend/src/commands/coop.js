import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RATE_NAMES, minorUnits } from '../../../common/fields.js';
import { formatMoney, parseAmount } from '../../../common/money.js';
import { Refusal, parseOrRefuse } from '../refusal.js';
import { parseArea } from '../services/coops/area.js';
import { badArea } from '../services/coops/areaFile.js';
import { currencyCode } from '../services/coops/details.js';
import { describeCoops } from '../services/flows/coopList.js';
import { foundCoop, foundingDetails } from '../services/flows/founding.js';
import { changeArea, changeMap, chooseCoop } from '../services/coops/upkeep.js';
import { contactOf, say, withContext, withProgress } from './terminal.js';

const flagOf = (name) => `--${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`;

function readRate(name, typed, currency) {
  const { minor, error } = parseAmount(typed, currency);
  const problem = error ?? minorUnits.safeParse(minor).error?.issues.at(-1).message;
  if (problem) throw new Refusal(400, 'invalid', `${flagOf(name)} ${typed}: ${problem}`);
  return minor;
}

async function readArea(file) {
  const text = await readFile(file, 'utf8').catch(({ code }) => {
    const cause = { ENOENT: 'does not exist', EISDIR: 'is a folder' }[code];
    throw badArea(
      `${file} ${cause ?? `cannot be read (${code})`}. Give the path of a GeoJSON file.`,
    );
  });
  return parseArea(text);
}

const count = (number) => number.toLocaleString('en');

function describeImport({ summary, reused, roadsInArea }) {
  const contents = Object.entries(summary).map(([kind, number]) => `${count(number)} ${kind}`);
  const verb = reused ? 'Reused the map imported before' : 'Imported';
  return `${verb}: ${contents.join(', ')}. ${count(roadsInArea)} of the roads are in the area.`;
}

function describeRates(rates, currency) {
  const [base, km, minute, minimum, fee] = RATE_NAMES.map((name) =>
    formatMoney(rates[name], currency),
  );
  return `${base} + ${km} a km + ${minute} a minute, at least ${minimum}; late cancelling ${fee}`;
}

export async function create(options) {
  const currency = parseOrRefuse(currencyCode, options.currency);
  const rates = Object.fromEntries(
    RATE_NAMES.map((name) => [name, readRate(name, options[name], currency)]),
  );
  // Checked before the database opens, so that a slip of the keyboard costs no wait.
  const details = parseOrRefuse(foundingDetails, { ...options, rates });
  const area = await readArea(options.area);

  await withContext(async (ctx) => {
    const { coop, admin, map } = await withProgress((onProgress) =>
      foundCoop(ctx, { ...details, area, mapFile: options.map, onProgress }),
    );
    say(
      `Founded ${coop.name} (${coop.country}, ${coop.currency}, ${coop.timezone}), id ${coop.id}.`,
      describeImport(map),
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
    for (const { admins, members, fareTable, ...coop } of coops) {
      say(
        `${coop.name} (${coop.country}, ${coop.currency}, ${coop.timezone})`,
        `  id       ${coop.id}`,
        `  admins   ${admins.map(contactOf).join(', ') || 'none'}`,
        `  members  ${members.approved ?? 0} approved, ${members.pending ?? 0} waiting`,
        `  fares    ${describeRates(fareTable, coop.currency)}`,
        `  map      ${join(ctx.settings.mapsDir, coop.mapId)}`,
      );
    }
  });

export async function setArea(options) {
  const area = await readArea(options.area);
  await withContext(async (ctx) => {
    const coop = await chooseCoop(ctx, options.coop);
    const roads = await changeArea(ctx, coop, area);
    say(`${coop.name} now serves the new area, which has ${count(roads)} roads.`);
  });
}

export const setMap = (options) =>
  withContext(async (ctx) => {
    const coop = await chooseCoop(ctx, options.coop);
    const map = await withProgress((onProgress) =>
      changeMap(ctx, coop, { mapFile: options.map, onProgress }),
    );
    const oldIsUsed = (await ctx.coops.all()).some(({ mapId }) => mapId === coop.mapId);
    say(
      `${coop.name} now uses ${options.map}.`,
      describeImport(map),
      !oldIsUsed &&
        `No co-op uses ${join(ctx.settings.mapsDir, coop.mapId)} any more. You can delete it once the rides under way have ended.`,
    );
  });
