const fs = require('node:fs');

async function exportBackup(app) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Export backup');
  return fs.readFileSync(await (await download).path(), 'utf8');
}

async function chooseFile(app, text) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import backup');
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

module.exports = { chooseFile, exportBackup };
