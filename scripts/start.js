import { installPackages } from './install.js';

installPackages();
await import('./prepare.js');
process.argv.splice(2, 0, 'demo');
await import('../backend/cli.js');
