import { BaseSequencer } from 'vitest/node';

/** These run commands, demos or long random stories. */
const SLOW = /\/test\/(cli|coopSet|demo\/|random|booksRandom)/;

/**
 * Starts the slow files first, so that no worker is left with one at the end. On a fresh clone
 * Vitest can go only by a file's size, and these are small.
 */
export class SlowFirst extends BaseSequencer {
  async sort(files) {
    // Files that need a process of their own stay in front, where they end no shared one.
    const rank = ({ project, moduleId }) => {
      if (project.config.isolate) return 0;
      return SLOW.test(moduleId) ? 1 : 2;
    };
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}
