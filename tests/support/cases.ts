import { readFileSync } from 'node:fs';
import path from 'node:path';

export const casesPath = (name) => path.join(__dirname, '../cases', name);

export const readCases = (name) =>
  readFileSync(casesPath(name), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
