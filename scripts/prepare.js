// npm runs this before packing, and when installing from git, so that the package needs no build.
import { buildBrowserApp, buildDatabaseClient } from './build.js';

buildDatabaseClient();
buildBrowserApp();
