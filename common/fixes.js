/** For a heading, speed or accuracy. Phones say -1 when it is unknown, and browsers null or NaN. */
export const knownOrNull = (value) => (Number.isFinite(value) && value >= 0 ? value : null);
