export const createURL = (path) => `coop.rideshare.app://${path}`;
