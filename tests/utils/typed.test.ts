import { parseCoordinates, parseLength, parseMinutes, parseMoment, parseTimeOfDay, parseYen } from '@/utils/typed';

import { jst } from '../support/plans';

const BOUNDS = { min: 0, max: 100_000 };
const readers = {
  yen: (text) => parseYen(text, BOUNDS),
  minutes: (text) => parseMinutes(text, BOUNDS),
  time: parseTimeOfDay,
  date: (text) => parseMoment(text, '14:20', jst('2027-01-06 15:00')),
  coordinates: parseCoordinates,
};

test.each([
  ['yen', 1200, ['1200', '１，２００円', ' ¥1,200 ', '￥1200-', '1200 円', '1、200', '\\1200', '1,200円（税込）']],
  ['yen', 0, ['0', '無料']],
  ['minutes', 90, ['90', '９０分', '1時間30分', '1時間半', '1.5時間', '90分ごと', '90 min']],
  [
    'time',
    510,
    ['8:30', '０８：３０', '830', '0830', '8時30分', '8時半', '午前8時30分', 'AM 8:30', '翌8:30', '8.30', '8 : 30'],
  ],
  ['time', 1200, ['20', '20時', '2000', '午後8時', '8:00 PM']],
  ['time', 1500, ['25:00']],
  [
    'date',
    jst('2027-01-06 14:20'),
    ['2027/1/6', '2027-01-06', '２０２７年１月６日（水）', '1/6', '20270106', 'R9.1.6', '令和9年1月6日', '27/1/6'],
  ],
  ['date', jst('2026-12-31 14:20'), ['12/31', '12月31日']],
  [
    'coordinates',
    { lat: 35.6812, lng: 139.7671 },
    ['35.6812, 139.7671', '３５．６８１２，１３９．７６７１', '(35.6812 139.7671)'],
  ],
])('%s %j is read from each of its spellings', (kind, value, spellings) => {
  expect(spellings.map(readers[kind])).toEqual(spellings.map(() => ({ value })));
});

test.each([
  ['yen', '1.200', '小数点'],
  ['yen', '12,00', 'カンマ'],
  ['yen', '2 0', '空白'],
  ['yen', '-100', '0〜100,000円'],
  ['yen', '9'.repeat(400), '0〜100,000円'],
  ['yen', '1e3', '数字'],
  ['yen', '円', '数字'],
  ['minutes', '0.01時間', '小数点'],
  ['time', '午後12時', '24時間制'],
  ['time', '8:60', '8:30'],
  ['time', '8.5', '8:30'],
  ['date', '2027/2/30', '存在しません'],
  ['date', '1/6/2027', '年・月・日の順'],
  ['coordinates', '139.7671, 35.6812', '緯度、経度の順'],
])('%s %j is refused with its cause', (kind, text, cause) => {
  expect(readers[kind](text)).toEqual({ error: expect.stringContaining(cause) });
});

test.each([
  ['3', '時間', { value: 180 }],
  ['1.5', '時間', { value: 90 }],
  ['９０', '分', { value: 90 }],
  ['1,440', '分', { value: 1440 }],
  ['2', '日', { value: 2880 }],
  ['4', '日目', { value: 4320 }],
  ['30分以内', '時間', { value: 30 }],
  ['3時間まで', '分', { value: 180 }],
  ['４日目以降', '時間', { value: 4320 }],
  [' ', '時間', { error: '入力してください' }],
  ['0', '時間', { error: '1以上で入力してください' }],
  ['-3', '時間', { error: '1以上で入力してください' }],
  ['1', '日目', { error: '2以上で入力してください' }],
  ['1.5', '日', { error: expect.stringContaining('小数点') }],
  ['32', '日', { error: '31日間以内で入力してください' }],
  ['さん', '時間', { error: '数字で入力してください' }],
])('%s with %s chosen beside it', (text, unit, expected) =>
  expect(parseLength({ text, unit }, { min: 1, max: 31 * 1440 })).toEqual(expected),
);
