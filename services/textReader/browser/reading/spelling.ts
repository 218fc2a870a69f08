import type { Letter } from './engine';

/** Words of signs and tickets. Between readings that disagree, one that spells such a word is the likelier. */
const FAMILIAR = new RegExp(
  [
    String.raw`\d[円分台日回番年月]|\d時間?|\d\d?:\d\d|¥\d|[1-9]\d0|\dmin|[AP]M\d|[\d円分]/[\d¥]`,
    '最大|料金|上限|打ち?切り?|通常|基本|特別|無料|有料|割引|税込|加算|課金|適用|対象外?|繰り?返し|限り|のみ|除く|除き',
    '入庫|出庫|入場|出場|駐車[場券]?|精算|発行|時刻|時間|営業|利用|場合|番号|車室|収容|台数|紛失|月極|提携|イベント',
    '以[降後内上下外]|最初|はじめ|まで|から|ごと|につき|超え|超過|延長|未満|午[前後]|[昼夜]間|深夜|早朝|日中|翌[日朝]',
    'オールタイム|パーキング|ハイルーフ|[平休祝全終当毎]日|土・?日|日・?祝|[月金土日]曜|月-[金土]|年末年始|お盆',
    '[Ww]eek(?:day|end)|[Hh]oliday|[Oo]nly|[Ee]xcept|[Ff]ree|[Oo]nce',
  ].join('|'),
  'g',
);

export const textOf = (letters: Letter[]): string => letters.map((letter) => letter.text).join('');

/** For each letter, whether it is part of a familiar word. */
export function familiarLetters(letters: Letter[]): boolean[] {
  const familiar = letters.map(() => false);
  for (const match of textOf(letters).matchAll(FAMILIAR))
    familiar.fill(true, match.index, match.index + match[0].length);
  return familiar;
}

/** The model's habits, as `[written, meant]`. It often writes one character twice over, in two guises. */
const HABITS: [RegExp, string][] = [
  [/[y¥]?\\/g, '¥'],
  [/(?<=[\d時分月])[一ー-]+(?=[\d翌午金土AP])/g, '-'],
  [/(?<=:\d\d|\d時)[へヘ]+(?=[\d翌午AP])/g, '-'],
  [/オ[ォオ]+(?=ール)/g, 'オ'],
  [/(?<=Ma)[xX]+/g, 'x'],
  [/(?<=:\d\d|時)[一ー]?[つっづぁあ]+(?=\d)/g, '→'],
  [/^[るぐく]+《?(?=[一-鿿].*[>〉》]$)/g, '<'],
  [/(?<=^\[.*\))1$/g, ']'],
  [/(?<=\d)(?::[:・*.]|[・*.]:|\*)(?=\d\d)/g, ':'],
  [/(?<=[^\d])(?:[*・^]|\+(?!\d))+(?=.)/g, '・'],
  [/(?<=\d)\.(?=\d{3}(?![\d.t]))/g, ','],
  [/(?<=\d[:,]?[Oo〇]*)[Oo〇](?=[Oo〇]*[\d円分時:)-]|[Oo〇]*$)/g, '0'],
  [/(?<=\d[,\d]\d?0)[幅四下本天内且同有由中回朋販折貼加牛自哲巴円gm][円gm]?(?![\da-z先])/g, '円'],
  [/(?<=[平休当終全1]|[土圭寺]・?)[昌晶己巳旧]|[昌晶己巳旧](?=・?祝)/g, '日'],
  [/[圭寺士](?=・?日)/g, '土'],
  [/(?<=[分時昼夜])[問則隊]/g, '間'],
  [/[弧織総操](?=り?返)/g, '繰'],
  [/(?<=\d回)眼/g, '限'],
  [/(?<=[入人])[鹿康]/g, '庫'],
  [
    /(?<=イベ|コイ|[コセワ])[ンソゾツヅ]+(?=ト|サート|ター|パー|ボックス)|(?<=イベ)[ッメ]+|[ンソツ]*ヅ[ンソゾツ]*/g,
    'ン',
  ],
  [/(?<=ハイルー)[フブプ]+/g, 'フ'],
  [/[バパ]+(?=ーキング)/g, 'パ'],
  [/(?<=[AP])NM/g, 'M'],
];

/** One character a letter, with the model's habits undone. */
export function respell(written: Letter[]): Letter[] {
  // A circled figure that opens a line numbers it; folded to a digit, it would join the time that follows.
  const letters = written.flatMap((letter, at) =>
    (at === 0 && /[①-⑨]/.test(letter.text) ? letter.text : letter.text.normalize('NFKC'))
      .split('')
      .map((text, index) => ({ ...letter, text, spaceBefore: letter.spaceBefore && index === 0 })),
  );
  for (const [habit, text] of HABITS) {
    for (const { 0: found, index } of [...textOf(letters).matchAll(habit)].reverse()) {
      letters.splice(index, found.length, { ...letters[index]!, text });
    }
  }
  return letters;
}

/** Joins letters into a line. Left out are the spaces that the model puts in at will, and the ends of rules. */
export function spellOut(letters: Pick<Letter, 'text' | 'spaceBefore'>[]): string {
  return letters
    .map(({ text, spaceBefore }) => (spaceBefore ? ` ${text}` : text))
    .join('')
    .replace(
      /(?<=[ぁ-ー]) (?=[ぁ-鿿])|(?<=[ぁ-鿿]) (?=[ぁ-ー])|(?<=\d ?,) (?=\d{3})|(?<=\d) (?=, ?\d{3})|(?<=-) | (?=-)/g,
      '',
    )
    .replace(/(?<=\d:\d\d)(?=[1-9])/g, ' ')
    .replace(/^[|_!]+|[|_]+$/g, '')
    .trim();
}
