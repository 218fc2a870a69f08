import type { Cap, FeePlan, RatePeriod } from '@/domain/fees/rules';
import { GOOD_ACCURACY_M } from '@/domain/fixes';
import { degreesAcross, type LatLng } from '@/utils/geo';

import { insertRow, type Sql, type SqlValue } from './database';

type PlanRow = Omit<FeePlan, 'firstBlock' | 'hasUnsupported' | 'isDraft' | 'periods' | 'caps'> & {
  firstBlockMinutes: number | null;
  firstBlockYen: number;
  hasUnsupported: number;
  periods: string;
  caps: string;
};

/** A plan with its rows in one statement. Patching onto `{}` drops the columns that a cap's kind leaves null. */
const SELECT_PLANS = `
  SELECT *,
    (SELECT json_group_array(json_object('dayType', dayType, 'startMin', startMin, 'endMin', endMin,
        'unitMinutes', unitMinutes, 'unitYen', unitYen))
      FROM (SELECT * FROM ratePeriods WHERE planId = feePlans.id ORDER BY position)) AS periods,
    (SELECT json_group_array(json_patch('{}', json_object('kind', kind, 'hours', hours,
        'windowStartMin', windowStartMin, 'windowEndMin', windowEndMin,
        'amountYen', amountYen, 'dayType', dayType, 'repeats', repeats)))
      FROM (SELECT * FROM caps WHERE planId = feePlans.id ORDER BY position)) AS caps
  FROM feePlans`;

async function selectPlans(sql: Sql, clauses: string, params: SqlValue[]): Promise<FeePlan[]> {
  const rows = await sql.getAllAsync<PlanRow>(`${SELECT_PLANS} ${clauses}`, params);
  return rows.map(({ firstBlockMinutes, firstBlockYen, ...row }) => ({
    ...row,
    firstBlock: firstBlockMinutes === null ? null : { minutes: firstBlockMinutes, yen: firstBlockYen },
    hasUnsupported: row.hasUnsupported === 1,
    isDraft: false,
    periods: JSON.parse(row.periods) as RatePeriod[],
    caps: (JSON.parse(row.caps) as Cap[]).map((cap) => ({ ...cap, repeats: Boolean(cap.repeats) })),
  }));
}

export const getPlan = async (sql: Sql, id: string): Promise<FeePlan | null> =>
  (await selectPlans(sql, 'WHERE id = ?', [id]))[0] ?? null;

export const plansNamed = (sql: Sql, name: string): Promise<FeePlan[]> => selectPlans(sql, 'WHERE name = ?', [name]);

/** Last changed first. */
export const listPlans = (sql: Sql, after: FeePlan | undefined, limit: number): Promise<FeePlan[]> =>
  selectPlans(sql, 'WHERE (updatedAt, id) < (?, ?) ORDER BY updatedAt DESC, id DESC LIMIT ?', [
    after?.updatedAt ?? Number.MAX_SAFE_INTEGER,
    after?.id ?? '',
    limit,
  ]);

/** The plan of the latest session whose pin is trustworthy and within `metres` of `place`. */
export async function planLastUsedNear(sql: Sql, place: LatLng, metres: number): Promise<FeePlan | null> {
  const reach = degreesAcross(place, metres);
  const [plan] = await selectPlans(
    sql,
    `WHERE id = (SELECT feePlanId FROM sessions INDEXED BY sessionsByPlace
      WHERE feePlanId IS NOT NULL AND lat BETWEEN ?1 - ?3 AND ?1 + ?3 AND IFNULL(accuracyM, 0) <= ?5
        AND (lat - ?1) * (lat - ?1) / (?3 * ?3) + (lng - ?2) * (lng - ?2) / (?4 * ?4) <= 1
      ORDER BY startedAt DESC LIMIT 1)`,
    [place.lat, place.lng, reach.lat, reach.lng, GOOD_ACCURACY_M],
  );
  return plan ?? null;
}

/** Creates or replaces a plan. Call inside a transaction. */
export async function putPlan(sql: Sql, { firstBlock, periods, caps, ...plan }: FeePlan): Promise<void> {
  const row = { ...plan, firstBlockMinutes: firstBlock?.minutes ?? null, firstBlockYen: firstBlock?.yen ?? null };
  const updates = Object.keys(row).flatMap((column) => (column === 'id' ? [] : `${column} = excluded.${column}`));
  await insertRow(sql, 'feePlans', row, `ON CONFLICT (id) DO UPDATE SET ${updates.join()}`);
  for (const [table, parts] of Object.entries({ ratePeriods: periods, caps })) {
    await sql.runAsync(`DELETE FROM ${table} WHERE planId = ?`, [plan.id]);
    for (const [position, part] of parts.entries()) {
      await insertRow(sql, table, { id: `${plan.id}/${position}`, planId: plan.id, position, ...part });
    }
  }
}

export async function removePlan(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM feePlans WHERE id = ?', [id]);
}
