import type { Letter } from './engine';

/** Words of signs and tickets. Between readings that disagree, one that spells such a word is the likelier. */
const FAMILIAR = new RegExp(
  [
    String.raw`\d[円分台日回番年月]|\d時間?|\d\d?:\d\d|¥\d|\dmin|[AP]M\d|[\d円分]/[\d¥]`,
    '最大|料金|上限|打ち?切り?|通常|基本|特別|無料|有料|割引|税込|加算|課金|適用|対象外?|繰り?返し|限り|のみ|除く|除き',
    '入庫|出庫|入場|出場|駐車[場券]?|精算|発行|時刻|時間|営業|利用|場合|番号|車室|収容|台数|紛失|月極|提携|イベント',
    '以[降後内上下外]|最初|はじめ|まで|から|ごと|につき|超え|超過|延長|未満|午[前後]|[昼夜]間|深夜|早朝|日中|翌[日朝]',
    'オールタイム|パーキング|ハイルーフ|[平休祝全終当毎]日|土・?日|日・?祝|[月金土日]曜|月-[金土]|年末年始',
  ].join('|'),
  'g',
);

/** For each letter, whether it is part of a familiar word. */
export function familiarLetters(letters: Letter[]): boolean[] {
  const familiar = letters.map(() => false);
  const text = letters.map((letter) => letter.text).join('');
  for (const match of text.matchAll(FAMILIAR)) familiar.fill(true, match.index, match.index + match[0].length);
  return familiar;
}

/** The model's habits, as `[written, meant]`. Each keeps the number of letters. */
const HABITS: [RegExp, string][] = [
  [/\\/g, '¥'],
  [/(?<=[\d時分月])[一ー](?=[\d翌午金土AP])/g, '-'],
  [/(?<=[^\d\s])\*(?=.)/g, '・'],
  [/(?<=\d)\.(?=\d{3}(?![\d.]))/g, ','],
  [/(?<=\d[,\d]\d?0)[幅四下本天内且同有由中回朋販折貼加牛自哲円gm](?![\da-z先])/g, '円'],
  [/(?<=\d[:,]?[Oo〇]*)[Oo〇](?=[Oo〇]*[\d円分時:)-]|[Oo〇]*$)/g, '0'],
];

/** One character a letter, with the model's habits undone. */
export function respell(letters: Letter[]): Letter[] {
  const single = letters.flatMap((letter) =>
    letter.text
      .normalize('NFKC')
      .split('')
      .map((text, index) => ({ ...letter, text, spaceBefore: letter.spaceBefore && index === 0 })),
  );
  const written = single.map((letter) => letter.text).join('');
  const meant = HABITS.reduce((text, [habit, meaning]) => text.replace(habit, meaning), written);
  return single.map((letter, at) => ({ ...letter, text: meant[at]! }));
}

/** Joins letters into a line. The model puts spaces between Japanese letters at will, so those are left out. */
export function spellOut(letters: Pick<Letter, 'text' | 'spaceBefore'>[]): string {
  return letters
    .map(({ text, spaceBefore }) => (spaceBefore ? ` ${text}` : text))
    .join('')
    .replace(/(?<=[ぁ-ー]) (?=[ぁ-鿿])|(?<=[ぁ-鿿]) (?=[ぁ-ー])|(?<=\d,) (?=\d{3})|(?<=-) | (?=-)/g, '')
    .trim();
}
