import { readFileSync } from 'node:fs';

import { loadRecord } from '@/actions/queries';
import { MIGRATIONS } from '@/storage/migrations';

import { createPhone } from '../support/phone';

const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`);

// The fixtures are what released versions wrote. They are never written again.
test.each(MIGRATIONS.map((_, index) => index + 1))('what format version %i stored opens whole', async (version) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T09:00:00+09:00') });
  const { keyValues, records } = JSON.parse(fixture(`version-${version}.json`));
  const phone = createPhone();
  phone.databaseFile = fixture(`version-${version}.db`);
  phone.keyValues = new Map(Object.entries(keyValues));
  const runtime = await phone.launch();

  for (const record of records) expect(await loadRecord(runtime, record.session.id)).toMatchObject(record);
  expect(runtime.state.get()).toMatchObject({ active: records.at(-1), appState: JSON.parse(keyValues.appState) });
});
