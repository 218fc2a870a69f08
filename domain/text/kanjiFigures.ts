const DIGITS = '〇一二三四五六七八九';
const POWERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

/** A figure before its counter: 三十分, 1万2千円, 一泊. Not the 十分 of 「十分ご注意」, nor the 一時 of 「一時利用」. */
export const KANJI_FIGURE =
  /(?!十分[ごにな注気]|一時(?![間半~-]|から|まで))(?:(?:[一二三四五六七八九][、,](?=[〇一二三四五六七八九]{3}円))?[\d〇一二三四五六七八九十百千万]{0,9}[〇一二三四五六七八九十百千万]\d{0,4}(?=円|分|時)|(?<!\d)一(?=[日回泊晩度台])|[二三四五六七](?=日[目間]))/g;

export function readKanjiFigure(text: string): string {
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const character of text.replace(/[、,]/, '')) {
    const power = POWERS[character];
    if (character === '万') [total, group] = [(group + digits || 1) * 10_000, 0];
    else if (power) group += (digits || 1) * power;
    digits =
      power || character === '万' ? 0 : digits * 10 + Math.max(DIGITS.indexOf(character), Number(character) || 0);
  }
  return String(total + group + digits);
}
