/**
 * Usage: [VARIANTS=en-390,de-large] npm run screenshots -- [feature [scene]]
 *
 * Each file in scenes/ exports `scenes`: `{name: async (app, capture) => {}}`.
 * A scene drives a fresh install in English. `capture(name)` shoots the current
 * state in every variant, so that state has to last a few seconds.
 */
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';

import {hideSimulator} from '../browser/previewControls.mjs';
import {PHONE_VIEWPORT, startPreview} from '../browser/startPreview.mjs';
import {writeContactSheets} from './contactSheets.mjs';
import {findTextDefects} from './findTextDefects.mjs';
import {scaleText} from './scaleText.mjs';
import {waitForLayout} from './waitForLayout.mjs';

const SCENES_DIRECTORY = new URL('./scenes/', import.meta.url);
const OUTPUT_DIRECTORY = 'screenshots';
const START_TIME = new Date('2027-01-11T09:41:00Z');

const REGULAR = {viewport: PHONE_VIEWPORT, columnCount: 5, rowCount: 1};
const SMALL = {
  viewport: {width: 320, height: 568},
  columnCount: 6,
  rowCount: 2,
};
const DEFAULT_VARIANT = {id: 'en-390', language: 'en', ...REGULAR};
const ALL_VARIANTS = [
  DEFAULT_VARIANT,
  {id: 'de-390', language: 'de', ...REGULAR},
  {id: 'de-320', language: 'de', ...SMALL},
  {id: 'en-320', language: 'en', ...SMALL},
  {id: 'de-large', language: 'de', fontScale: 2, ...REGULAR},
];

const getVariant = id => {
  const variant = ALL_VARIANTS.find(candidate => candidate.id === id);
  if (!variant) {
    const knownIds = ALL_VARIANTS.map(candidate => candidate.id);
    throw new Error(`unknown variant: id=${id} knownIds=${knownIds}`);
  }
  return variant;
};

const VARIANTS =
  process.env.VARIANTS?.split(',').map(getVariant) ?? ALL_VARIANTS;

const applyVariant = async (app, {language, viewport, fontScale = 1}) => {
  await app.evaluatePreview(
    ({store, setFontScale}, settings) => {
      setFontScale(settings.fontScale);
      store.dispatch({
        type: 'settings/systemLanguageDetected',
        payload: settings.language,
      });
    },
    {language, fontScale},
  );
  // Only a resize publishes the font scale, and two variants can share a size.
  for (const height of [viewport.height + 1, viewport.height]) {
    await app.page.setViewportSize({...viewport, height});
    await app.page.evaluate(waitForLayout);
    await app.page.evaluate(scaleText, fontScale);
  }
};

const runScene = async (preview, scene, directory, shots) => {
  const app = await preview.openApp({startTime: START_TIME});
  await hideSimulator(app);

  const capture = async name => {
    for (const variant of VARIANTS) {
      await applyVariant(app, variant);
      const filePath = path.join(directory, `${name}.${variant.id}.png`);
      await app.page.screenshot({path: filePath});
      shots.push({name, filePath, variant});
      for (const defect of await app.page.evaluate(findTextDefects)) {
        console.warn(`  ${name} ${variant.id}: ${defect}`);
      }
    }
    await applyVariant(app, DEFAULT_VARIANT);
  };

  try {
    await scene(app, capture);
  } catch (error) {
    await app.page.screenshot({path: path.join(directory, 'failure.png')});
    console.error(`${error.stack}\nsee ${directory}/failure.png`);
    process.exitCode = 1;
  }
  for (const message of app.consoleErrors) {
    console.error(`  console error: ${message}`);
    process.exitCode = 1;
  }
  await app.close();
};

const captureFeature = async (preview, feature, selectedScene) => {
  const {scenes} = await import(new URL(`${feature}.mjs`, SCENES_DIRECTORY));
  const directory = path.join(OUTPUT_DIRECTORY, feature);
  const statesDirectory = path.join(directory, 'states');
  await rm(directory, {recursive: true, force: true});
  await mkdir(statesDirectory, {recursive: true});

  const shots = [];
  for (const name of selectedScene ? [selectedScene] : Object.keys(scenes)) {
    console.log(`${feature}: ${name}`);
    await runScene(preview, scenes[name], statesDirectory, shots);
  }
  for (const variant of VARIANTS) {
    await writeContactSheets(preview.browser, {
      ...variant,
      shots: shots.filter(shot => shot.variant === variant),
      pathPrefix: path.join(directory, variant.id),
    });
  }
  console.log(`${shots.length / VARIANTS.length} states in ${directory}`);
};

const listFeatures = async () =>
  (await readdir(SCENES_DIRECTORY))
    .filter(fileName => fileName.endsWith('.mjs'))
    .map(fileName => path.parse(fileName).name);

const [selectedFeature, selectedScene] = process.argv.slice(2);
const features = selectedFeature ? [selectedFeature] : await listFeatures();
const preview = await startPreview();
try {
  for (const feature of features) {
    await captureFeature(preview, feature, selectedScene);
  }
} finally {
  await preview.close();
}
