/** Japanese that more than one screen or glance shows. A label used in one place stands where it is used. */

export const APP_NAME = '駐車メモ';
export const PARK_HERE = 'ここに駐車';
export const DISCLAIMER = '金額は目安です。実際の料金は現地でご確認ください。';
export const TWO_LINE_DISCLAIMER = DISCLAIMER.replace('。', '。\n');
/** For the lock screen and widgets. */
export const SHORT_DISCLAIMER = '目安です。料金は現地で確認';
export const NO_LOCATION = '位置情報を取得できません';

export const ELAPSED = '経過時間';
export const SAVE_FAILED = '保存できませんでした';
export const SAVE_FAILED_ADVICE = '端末の空き容量を確認して、もう一度お試しください。';

/** Why there is no pin, or a rough one, and what to do about it. */
export const LOCATION_PROBLEMS = {
  denied: '位置情報の利用が許可されていません。設定で許可してから、再取得してください。',
  servicesOff: '端末の位置情報サービスがオフです。オンにしてから、再取得してください。',
  approximate: 'おおよその位置だけが許可されています。設定で「正確な位置情報」をオンにしてください。',
  noFix: '電波が届きませんでした。屋内や地下では取得できないことがあります。',
  interrupted: '取得の途中で中断されました。車のそばで再取得してください。',
  notAtCar: '車から離れた場所は記録しません。車のそばで再取得してください。',
} as const;
