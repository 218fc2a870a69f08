import { BLANK_RULES, type FeePlan, type FeeRules, rulesOf } from '@/domain/fees/rules';
import { feeRulesSchema } from '@/domain/fees/schema';
import { GOOD_ACCURACY_M } from '@/domain/fixes';
import type { Spot } from '@/domain/plans/carPark';
import { degreesAcross, type LatLng } from '@/utils/geo';

import { insertRow, type Sql, type SqlValue } from './database';
import { parseStored } from './parseStored';

type PlanRow = Pick<FeePlan, 'id' | 'name' | 'unsupportedNote' | 'createdAt' | 'updatedAt'> & {
  autoNamed: number;
  rules: string;
};

/** A damaged plan gives no amount, and can still be seen, typed again or deleted. */
const DAMAGED: FeeRules & Pick<FeePlan, 'unsupportedNote'> = {
  ...BLANK_RULES,
  hasUnsupported: true,
  unsupportedNote: '保存された料金を読み込めませんでした。入力し直してください。',
};

const COLUMNS: (keyof PlanRow)[] = ['id', 'name', 'autoNamed', 'unsupportedNote', 'rules', 'createdAt', 'updatedAt'];

/** A row of `feePlans` as one JSON value, for `planFromJson`. */
export const PLAN_JSON = `json_object(${COLUMNS.map((column) => `'${column}', feePlans.${column}`).join()})`;

const toPlan = ({ rules, autoNamed, ...row }: PlanRow): FeePlan => ({
  ...row,
  ...(parseStored(feeRulesSchema, rules) ?? DAMAGED),
  autoNamed: autoNamed === 1,
  isDraft: false,
});

export const planFromJson = (json: string): FeePlan => toPlan(JSON.parse(json));

const selectPlans = async (sql: Sql, clauses: string, params: SqlValue[]): Promise<FeePlan[]> =>
  (await sql.getAllAsync<PlanRow>(`SELECT ${COLUMNS.join()} FROM feePlans ${clauses}`, params)).map(toPlan);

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

/** The last plan saved in that time that no session uses. */
export async function unusedPlanSavedBetween(sql: Sql, from: number, to: number): Promise<FeePlan | null> {
  const [plan] = await selectPlans(
    sql,
    `WHERE updatedAt BETWEEN ? AND ? AND madeFor IS NULL
       AND NOT EXISTS (SELECT 1 FROM sessions WHERE feePlanId = feePlans.id)
     ORDER BY updatedAt DESC LIMIT 1`,
    [from, to],
  );
  return plan ?? null;
}

/** Creates or replaces a plan. */
export async function putPlan(sql: Sql, plan: FeePlan): Promise<void> {
  const { id, name, autoNamed, unsupportedNote, createdAt, updatedAt, isDraft } = plan;
  const rules = JSON.stringify(rulesOf(plan));
  const row: Record<Exclude<keyof FeePlan, keyof FeeRules> | 'rules', SqlValue> = {
    id,
    name,
    autoNamed,
    unsupportedNote,
    rules,
    createdAt,
    updatedAt,
    isDraft,
  };
  const updates = Object.keys(row).flatMap((column) => (column === 'id' ? [] : `${column} = excluded.${column}`));
  await insertRow(sql, 'feePlans', row, `ON CONFLICT (id) DO UPDATE SET ${updates.join()}`);
}

export async function removePlan(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM feePlans WHERE id = ?', [id]);
}

export async function markMadeFor(sql: Sql, id: string, sessionId: string): Promise<void> {
  await sql.runAsync('UPDATE feePlans SET madeFor = ? WHERE id = ?', [sessionId, id]);
}

/** The plan last made for a session, unless another session has used it since. */
export async function planMadeFor(sql: Sql, sessionId: string): Promise<FeePlan | null> {
  const [plan] = await selectPlans(
    sql,
    `WHERE madeFor = ?1 AND NOT EXISTS (SELECT 1 FROM sessions WHERE feePlanId = feePlans.id AND sessions.id != ?1)
     ORDER BY updatedAt DESC LIMIT 1`,
    [sessionId],
  );
  return plan ?? null;
}

/** The places, about 10 m apart, where sessions other than `exceptId` have used a plan. Each has its best accuracy. */
export const spotsUsing = (sql: Sql, planId: string, exceptId: string): Promise<Spot[]> =>
  sql.getAllAsync<Spot>(
    `SELECT lat, lng, MIN(IFNULL(accuracyM, 0)) AS accuracyM FROM sessions WHERE feePlanId = ? AND id != ?
     GROUP BY ROUND(lat, 4), ROUND(lng, 4)`,
    [planId, exceptId],
  );
