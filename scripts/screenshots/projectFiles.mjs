import {readFile} from 'node:fs/promises';

const FIXTURE_URL = new URL(
  '../../__tests__/fixtures/projectFile.v1.json',
  import.meta.url,
);
export const LONG_NAME =
  'Karosseriebau Seitenwandfertigung Schweißzelle Nord Linie 12';

export const readFixture = async () =>
  JSON.parse(await readFile(FIXTURE_URL, 'utf8'));

export const importDocument = async (app, document) => {
  await app.press('Import');
  await app.chooseFile('project.json', JSON.stringify(document));
};

/** 500 devices with long names, nearly all standalone. */
export const createLongDocument = async () => {
  const document = await readFixture();
  document.project.name = LONG_NAME;
  const standalone = document.devices.at(-1);
  for (let index = document.devices.length; index < 500; index += 1) {
    document.devices.push({
      ...standalone,
      id: `device-${index}`,
      name: `Wartungsklappe Förderstrecke ${index}`,
      sortIndex: index,
    });
  }
  return document;
};
