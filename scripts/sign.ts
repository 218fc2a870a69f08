/** `{lines}` or `{photo}` in, the draft plan out. See docs/commands.md. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as v from 'valibot';

import { withShorthand } from '@/domain/fees/schema';
import { readSign } from '@/domain/signs/readSign';
import type { TextLine } from '@/domain/text/lines';

import { answerJsonLines } from './lib/jsonLines';
import type { PhotoReader } from './lib/photoReader';
import { linesSchema } from './lib/textLines';

const inputSchema = v.pipe(
  v.object({ lines: v.nullish(linesSchema), photo: v.nullish(v.string()) }),
  v.check(({ lines, photo }) => Boolean(lines ?? photo), 'Expected lines or photo'),
);

let reader: Promise<PhotoReader> | undefined;

async function readPhoto(file: string): Promise<TextLine[]> {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const photo = await readFile(path.resolve(process.env.INIT_CWD ?? '', file));
  reader ??= import('./lib/photoReader').then(({ openPhotoReader }) => openPhotoReader());
  return (await reader).read(photo);
}

void answerJsonLines(inputSchema, async ({ lines, photo }) => {
  const { plan, questions, remarks } = readSign(photo ? await readPhoto(photo) : (lines ?? []));
  return {
    plan: plan && withShorthand(plan),
    questions: questions.map(({ text }) => text),
    remarks: remarks.map(({ text }) => text),
  };
}).finally(() =>
  reader?.then(
    (opened) => opened.close(),
    () => {},
  ),
);
