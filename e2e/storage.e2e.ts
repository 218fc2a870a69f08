import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp } from './support/app';

const open = serveApp();

/** Runs in the database's worker, where writes to a file throw as they do when the browser's quota is used up. */
function setDiskFull(full) {
  const handles = FileSystemSyncAccessHandle.prototype;
  handles.realWrite ??= handles.write;
  handles.write = full
    ? () => {
        throw new DOMException('No space', 'QuotaExceededError');
      }
    : handles.realWrite;
}
const onDisk = (app, full) => Promise.all(app.page.workers().map((worker) => worker.evaluate(setDiskFull, full)));

test('Park with storage full parks once some is freed, and is still there after a reload', async (t) => {
  const app = await open(t);
  await app.see('ここに駐車');
  await onDisk(app, true);
  await app.tap('ここに駐車');
  await app.answer('もう一度試す');
  await app.see('保存できませんでした');
  await onDisk(app, false);
  await app.answer('もう一度試す');
  await app.quickPlan('30', '200');

  await app.page.reload();
  await app.amountIs('¥200');
  await app.wait(40);
  await onDisk(app, true);
  await app.tap('駐車を終了');
  await app.answer('終了する');
  await app.see('保存できませんでした');
  await onDisk(app, false);
  await app.answer('もう一度試す');
  await app.byId('just-ended').waitFor();
  await app.page.reload();
  await app.tab('履歴');
  await app.byId('history-entry').filter({ hasText: '¥400' }).waitFor();
});

async function filesHold(text) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) if ((await (await handle.getFile()).text()).includes(text)) return true;
  return false;
}

test('the browser is asked to keep the records, and a deleted one leaves the file and its log', async (t) => {
  const app = await open(t, {
    prepare: (page) => page.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)'),
  });
  await app.park();
  assert.equal(await app.page.evaluate('askedToPersist'), true);
  await app.press(app.byId('spot'));
  await app.fill('メモ', 'ないしょの場所');
  await app.tap('完了');
  await app.see('ないしょの場所');
  assert.equal(await app.page.evaluate(filesHold, 'ないしょの場所'), true);

  await app.tap('この記録を破棄');
  await app.answer('破棄する');
  await app.see('ここに駐車');
  await app.page.waitForTimeout(500);
  assert.equal(await app.page.evaluate(filesHold, 'ないしょの場所'), false);
});
