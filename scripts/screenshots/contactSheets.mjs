import {readFile} from 'node:fs/promises';

const renderFigure = async ({name, filePath}) => {
  const base64 = await readFile(filePath, 'base64');
  return `<figure style="margin:0"><figcaption style="height:24px;white-space:nowrap;contain:inline-size;overflow:hidden">${name}</figcaption><img src="data:image/png;base64,${base64}"></figure>`;
};

/** Writes `<pathPrefix>-1.png`, `-2.png`, … with the shots side by side. */
export const writeContactSheets = async (
  browser,
  {shots, columnCount, rowCount, pathPrefix},
) => {
  const page = await browser.newPage();
  const shotsPerSheet = columnCount * rowCount;
  for (let index = 0; index * shotsPerSheet < shots.length; index += 1) {
    const figures = await Promise.all(
      shots
        .slice(index * shotsPerSheet, (index + 1) * shotsPerSheet)
        .map(renderFigure),
    );
    await page.setContent(
      `<main style="display:inline-grid;grid-template-columns:repeat(${columnCount},auto);gap:12px;padding:12px;background:#b8c2cd;font:16px sans-serif">${figures.join('')}</main>`,
    );
    await page
      .locator('main')
      .screenshot({path: `${pathPrefix}-${index + 1}.png`});
  }
  await page.close();
};
