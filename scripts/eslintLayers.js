import { readdirSync } from 'node:fs';
import importPlugin from 'eslint-plugin-import';
import { ROOT } from './run.js';

const SERVICES = 'backend/src/services';

/** Top first. A folder of services imports only from the rows below its own. */
const LAYERS = [
  ['flows'],
  ['dispatch', 'payments', 'books', 'tracking', 'ratings', 'messages'],
  ['rides'],
  ['fares', 'members'],
  ['coops'],
  ['accounts'],
  ['maps', 'deadlines'],
];

const unplaced = readdirSync(ROOT + SERVICES, { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !LAYERS.flat().includes(entry.name),
);
if (unplaced) throw new Error(`Give ${SERVICES}/${unplaced.name} a row in LAYERS.`);

const zones = LAYERS.flatMap((row, index) =>
  row.map((folder) => ({
    target: `${SERVICES}/${folder}`,
    from: [...LAYERS.slice(0, index).flat(), ...row.filter((other) => other !== folder)]
      .map((other) => `${SERVICES}/${other}`)
      .concat(
        ['routes', 'controllers', 'socket', 'commands', 'seeds'].map((n) => `backend/src/${n}`),
      ),
    message: 'A folder of services imports only from the layers below its own.',
  })),
);

/** The ESLint rules that keep the server in layers, as docs/architecture.md describes them. */
export const serverLayers = {
  files: ['backend/src/**/*.js'],
  plugins: { import: importPlugin },
  languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  settings: { 'import/ignore': ['node_modules', 'prisma/generated'] },
  rules: {
    'import/no-restricted-paths': ['error', { basePath: ROOT, zones }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/named': 'error',
    'import/namespace': ['error', { allowComputed: true }],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'CallExpression[callee.name="changeRide"] > :function Identifier[name="ctx"], ' +
          ':function[params.0.name="change"] MemberExpression[object.name="ctx"][property.name="db"]',
        message: 'Inside a ride’s transaction, use `change.tx`, or `change.afterCommit` in a step.',
      },
    ],
  },
};
