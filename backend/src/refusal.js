/** An expected "no". Its message is fit for a toast or a terminal. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const notFound = (what) => new Refusal(404, 'not_found', `That ${what} was not found.`);

/** Returns what the schema makes of the input, or refuses with the first thing wrong. */
export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const unknown = result.error.issues.find(({ code }) => code === 'unrecognized_keys');
  if (unknown) {
    const field = [...unknown.path, unknown.keys[0]].join('.');
    throw new Refusal(400, 'invalid', `This request has no field “${field}”.`, { field });
  }
  const [{ path, message }] = result.error.issues;
  const field = path.join('.');
  // Our own messages are whole sentences; zod's need the field's name to make sense.
  const sentence = message.endsWith('.') || !field ? message : `${field}: ${message}`;
  throw new Refusal(400, 'invalid', sentence, { field });
}
