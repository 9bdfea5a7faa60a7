import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {type Page, test} from '@playwright/test';
import {OUTPUT_DIRECTORY, SCENES_OUTPUT_DIRECTORY} from './paths';

const PHONE_GRID = {columnCount: 5, rowCount: 2};
const TABLET_GRID = {columnCount: 2, rowCount: 2};

const getModifiedTime = (filePath: string) =>
  existsSync(filePath) ? statSync(filePath).mtimeMs : 0;

async function writeSheet(
  page: Page,
  picturePaths: string[],
  columnCount: number,
  sheetPath: string,
) {
  const figures = picturePaths.map(
    picturePath => `<figure style="margin: 0">
      <figcaption style="padding-bottom: 6px">${path.parse(picturePath).name}</figcaption>
      <img src="data:image/png;base64,${readFileSync(picturePath, 'base64')}">
    </figure>`,
  );
  await page.setContent(`<main style="display: inline-grid; gap: 16px; padding: 16px;
    grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, max-content);
    background: #555; color: white; font: 16px sans-serif">${figures.join('')}</main>`);
  await page.getByRole('main').screenshot({path: sheetPath});
}

test('writes contact sheets for the features and variants with new pictures', async ({
  page,
}) => {
  mkdirSync(SCENES_OUTPUT_DIRECTORY, {recursive: true});
  for (const groupName of readdirSync(SCENES_OUTPUT_DIRECTORY)) {
    const directory = path.join(SCENES_OUTPUT_DIRECTORY, groupName);
    const picturePaths = readdirSync(directory).map(fileName =>
      path.join(directory, fileName),
    );
    const {columnCount, rowCount} = groupName.endsWith('-tablet')
      ? TABLET_GRID
      : PHONE_GRID;
    const sheetSize = columnCount * rowCount;

    for (
      let sheetIndex = 0;
      sheetIndex * sheetSize < picturePaths.length;
      sheetIndex++
    ) {
      const sheetPath = path.join(
        OUTPUT_DIRECTORY,
        `${groupName}-${sheetIndex + 1}.png`,
      );
      const sheetPictures = picturePaths.slice(
        sheetIndex * sheetSize,
        (sheetIndex + 1) * sheetSize,
      );
      if (
        sheetPictures.some(
          picturePath =>
            getModifiedTime(picturePath) > getModifiedTime(sheetPath),
        )
      ) {
        await writeSheet(page, sheetPictures, columnCount, sheetPath);
        console.log(path.relative(process.cwd(), sheetPath));
      }
    }
  }
});
