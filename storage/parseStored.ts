import * as v from 'valibot';

/** A stored JSON value as its schema reads it, or null if it is damaged. */
export function parseStored<Value>(schema: v.GenericSchema<unknown, Value>, json: string): Value | null {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return parsed.success ? parsed.output : null;
}
