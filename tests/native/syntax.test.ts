/** Parsers only: neither knows a type, since the phones' SDKs are not at hand. `run` installs both. */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { filesIn, read, ROOT } from './support';

const { parse, registerDynamicLanguage } = jest.requireActual('@ast-grep/napi');

const MODULES = path.join(ROOT, 'modules');

describe('Swift', () => {
  beforeAll(() => registerDynamicLanguage({ swift: jest.requireActual('@ast-grep/lang-swift') }));

  /** The parser marks what it skips as an error, and makes up an empty node for what is missing. */
  const faultsIn = (node) =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [`line ${node.range().start.line + 1}: ${node.text()}`]
      : node.children().flatMap(faultsIn);
  const check = (source) => faultsIn(parse('swift', source).root());

  test.each(filesIn(MODULES, '.swift').map((file) => path.relative(MODULES, file)))('%s parses', (file) => {
    expect(check(read(MODULES, file))).toEqual([]);
  });

  test.each(['func f() {\n', 'let x = g(1\n'])('the check refuses %j', (source) => {
    expect(check(source)).not.toEqual([]);
  });
});

describe('Kotlin', () => {
  function ktlint(files) {
    const { error, status, stdout, stderr } = spawnSync('ktlint', files, { cwd: MODULES, encoding: 'utf8' });
    if (error) throw error;
    return status === 0 ? 'clean' : stdout + stderr;
  }

  test('every file parses and is tidy', () => {
    const files = filesIn(MODULES, '.kt');
    expect(files).not.toEqual([]);
    expect(ktlint(files)).toBe('clean');
  });

  test('the check refuses a broken file', () => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'broken-kotlin-'));
    fs.writeFileSync(path.join(folder, 'Broken.kt'), 'fun f() {\n');
    const verdict = ktlint(filesIn(folder, '.kt'));
    fs.rmSync(folder, { recursive: true });
    expect(verdict).toContain('Not a valid Kotlin file');
  });
});
