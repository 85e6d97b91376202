/** A person's name is gone once their data has been deleted. */
export const nameOf = (name) => name || 'Deleted account';
