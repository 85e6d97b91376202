/** A phone gets its releases from its store. */
export function followReleases() {}
