export { importMap } from './importMap.js';
export { openMap } from './openMap.js';
export { readPasted } from './places/pasted.js';
export { isSamePlace } from './places/nearby.js';
