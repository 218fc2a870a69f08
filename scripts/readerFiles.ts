/** Fills public/reader/, which Expo serves and copies into the web build. See docs/browser-reader.md. */
import path from 'node:path';

import { buildReader } from './lib/readerBuild';

void buildReader(path.join(__dirname, '../public'));
