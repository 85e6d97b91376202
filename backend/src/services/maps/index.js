export { importMap } from './importMap.js';
export { openMap } from './openMap.js';
