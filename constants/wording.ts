/** Japanese that more than one screen or surface shows. A label used in one place stands where it is used. */

export const APP_NAME = '駐車メモ';
export const PARK_HERE = 'ここに駐車';
export const DISCLAIMER = '金額は目安です。実際の料金は現地でご確認ください。';
/** For the lock screen and widgets. */
export const SHORT_DISCLAIMER = '目安です。料金は現地で確認';
export const NO_LOCATION = '位置情報を取得できません';

export const DAY_TYPE_LABELS = {
  all: '全日',
  weekday: '平日',
  weekendHoliday: '土日祝',
  monToSat: '月〜土',
  sundayHoliday: '日祝',
} as const;
