import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

const SHEET_WIDTH = 2000;
const MAX_COLUMN_COUNT = 5;
const GAP = 12;

async function renderFigure(filePath, width) {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  return `<div><p>${path.basename(filePath, '.png')}</p><img width="${width}" src="${source}"></div>`;
}

/** Writes the screenshots of `sceneNames` in `directory` side by side, into `directory`/sheets. */
export async function writeContactSheets(browser, { directory, sceneNames, width }) {
  const sheetDirectory = path.join(directory, 'sheets');
  await rm(sheetDirectory, { recursive: true, force: true });
  await mkdir(sheetDirectory, { recursive: true });

  const filePaths = sceneNames
    .map((name) => path.join(directory, `${name}.png`))
    .filter(existsSync);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(SHEET_WIDTH / width));
  const page = await browser.newPage();
  for (let index = 0; index * columnCount < filePaths.length; index++) {
    const sheetPaths = filePaths.slice(index * columnCount, (index + 1) * columnCount);
    const figures = await Promise.all(sheetPaths.map((filePath) => renderFigure(filePath, width)));
    await page.setContent(`
      <main style="display: inline-flex; gap: ${GAP}px; padding: 0 ${GAP}px ${GAP}px;
        background: #444; color: #fff; font: 16px sans-serif">${figures.join('')}</main>`);
    const fileName = `${String(index + 1).padStart(2, '0')}-${path.basename(sheetPaths[0])}`;
    await page.locator('main').screenshot({ path: path.join(sheetDirectory, fileName) });
  }
  await page.close();
}
