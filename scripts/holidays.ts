/** Rewrites constants/holidays.json from @holiday-jp/holiday_jp (MIT). */
import { writeFileSync } from 'node:fs';

import holidayJp from '@holiday-jp/holiday_jp';

const rows = Object.entries(holidayJp.holidays).map(([date, { name }]) => JSON.stringify({ date, name }));
writeFileSync('constants/holidays.json', `[\n${rows.join(',\n')}\n]\n`);
