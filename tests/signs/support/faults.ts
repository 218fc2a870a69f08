/** One thing going wrong in a sign's lines. Each takes the line to damage and a number to pick with, and may decline. */
const LOOK_ALIKES = Object.fromEntries(
  '0Oロ 1l| 2Z 3ろ 5S 6b 8B 日曰目白 土士±上 円内冂門 分今介 大太犬人 最量撮 平半乎 祝視況 間問関 時峙特待 金全企 月且目 夜液 当半 限眼 回同 無舞 料科 ～へ一 〜へー 繰操 以似 初切 出山 :;. ,.、'
    .split(' ')
    .map(([character, ...others]) => [character, others]),
);
const UNKNOWN_WORDS = [
  '優先',
  'ゴールド',
  '雨天',
  'JAF',
  'プレミアム',
  '特約',
  'のぞむ',
  '旧',
  '約',
  '要登録',
  '△△',
  'ただしα',
];

const pickFrom = (list, pick) => list[pick % list.length];
const placesOf = (text, test) => [...text].flatMap((character, at) => (test(character, at) ? [at] : []));
const withText = (lines, at, text) => lines.map((line, index) => (index === at ? { ...line, text } : line));
const spliced = (text, at, remove, put = '') => text.slice(0, at) + put + text.slice(at + remove);

/** A lost digit shows only where what is left could not be printed: 「,200円」, 「00円」, 「8:0」. */
const showsWhenLost = (text, at) =>
  !/\d/.test(text[at]) ||
  /(?<!\d),\d|,\d\d?(?!\d)|(?<![\d,])00円|¥0|:\d(?!\d)|(?<!\d)[:分円]/.test(spliced(text, at, 1));

export const FAULTS = {
  'an unknown word': (lines, at, pick) => {
    const { text } = lines[at];
    const place = pickFrom([0, text.length, ...placesOf(text, (character) => character === ' ')], pick);
    return withText(lines, at, spliced(text, place, 0, pickFrom(UNKNOWN_WORDS, pick >> 4)));
  },
  'a lost character': (lines, at, pick) => {
    const { text } = lines[at];
    const place = pickFrom(
      placesOf(text, (character, index) => character !== ' ' && showsWhenLost(text, index)),
      pick,
    );
    return place === undefined ? null : withText(lines, at, spliced(text, place, 1));
  },
  'a look-alike character': (lines, at, pick) => {
    const { text } = lines[at];
    const place = pickFrom(
      placesOf(text, (character) => LOOK_ALIKES[character]),
      pick,
    );
    return place === undefined
      ? null
      : withText(lines, at, spliced(text, place, 1, pickFrom(LOOK_ALIKES[text[place]], pick >> 4)));
  },
  'a split line': (lines, at, pick) => {
    const { text, box } = lines[at];
    const cut = 1 + (pick % Math.max(1, text.length - 1));
    const width = box && (box.width * cut) / text.length;
    const halves = [
      { text: text.slice(0, cut), box: box && { ...box, width } },
      { text: text.slice(cut), box: box && { ...box, x: box.x + width, width: box.width - width } },
    ];
    return [...lines.slice(0, at), ...halves, ...lines.slice(at + 1)];
  },
  'two lines merged': (lines, at, pick) => {
    const [first, second] = [lines[at], lines[at + 1]];
    if (!second) return null;
    const edge = (start, size) => {
      const from = Math.min(first.box[start], second.box[start]);
      return {
        [start]: from,
        [size]: Math.max(first.box[start] + first.box[size], second.box[start] + second.box[size]) - from,
      };
    };
    const merged = {
      text: first.text + (pick % 2 ? ' ' : '') + second.text,
      box: first.box && { ...edge('x', 'width'), ...edge('y', 'height') },
    };
    return [...lines.slice(0, at), merged, ...lines.slice(at + 2)];
  },
  // A whole cap, note or free time that is lost leaves a sign that could have been printed, and so does its only label.
  'a lost line': (lines, at) => {
    const { text } = lines[at];
    const isRate =
      /分/.test(text) &&
      !/最大|上限|無料/.test(text) &&
      lines.filter((line) => /\d:\d|時[〜か]/.test(line.text)).length > 1;
    const isHalfOfCap = /最大|上限/.test(text) !== /[円¥]/.test(text) && !/分|※|ません|まで|紛失/.test(text);
    const isLabel = !/[円¥]|最大|上限|無料/.test(text);
    return isRate || isHalfOfCap || isLabel ? lines.filter((_, index) => index !== at) : null;
  },
};
