export const pick = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name]]));
