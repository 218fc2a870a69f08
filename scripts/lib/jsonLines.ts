import { isUtf8 } from 'node:buffer';
import { createInterface } from 'node:readline';

import * as v from 'valibot';

/** An ISO 8601 time with an offset, as epoch milliseconds. Without an offset it would hang on the machine's zone. */
export const momentSchema = v.pipe(
  v.string(),
  v.transform((text) => text.normalize('NFKC').trim()),
  v.regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)$/i, 'Expected ISO 8601 with an offset'),
  v.check((text) => new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10)), 'No such date'),
  v.transform((text) => Date.parse(text.replace(/ (?=[Z+-])/i, ''))),
  v.number('No such time'),
);

function describe(error: unknown): string {
  if (!v.isValiError(error)) return error instanceof Error ? error.message : String(error);
  return error.issues.map((issue) => `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`).join('; ');
}

/**
 * Prints one JSON line for each JSON line on standard input.
 * A bad line prints `{error}` in its place and makes the exit code 1; the lines after it are still answered.
 */
export async function answerJsonLines<Input>(
  schema: v.GenericSchema<unknown, Input>,
  answer: (input: Input) => object | Promise<object>,
): Promise<void> {
  let lineNumber = 0;
  // Latin-1 hands each line over with its bytes intact.
  for await (const line of createInterface({ input: process.stdin.setEncoding('latin1') })) {
    lineNumber++;
    const bytes = Buffer.from(line, 'latin1');
    const text = bytes.toString().trim();
    if (text === '') continue;
    try {
      if (!isUtf8(bytes) || bytes.includes(0)) throw new Error('Not UTF-8. Convert Shift_JIS or UTF-16 input first');
      console.log(JSON.stringify(await answer(v.parse(schema, JSON.parse(text)))));
    } catch (error) {
      console.log(JSON.stringify({ error: `line ${lineNumber}: ${describe(error)}` }));
      process.exitCode = 1;
    }
  }
}
