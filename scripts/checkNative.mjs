// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const PACKAGES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const PLATFORMS = ['android', 'ios'];
const METRO_WORKER_COUNT = 2;

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const runCommand = (command, args) => {
  const {status, stdout, stderr, error} = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(
    status === 0,
    `command failed: status=${status} args=${args.join(' ')}\n${stdout}${stderr}`,
  );
  return stdout;
};

const runReactNativeCli = args =>
  runCommand(process.execPath, [
    path.join(PACKAGES_DIRECTORY, 'react-native/cli.js'),
    ...args,
  ]);

const runCheck = (title, check) => {
  const startTimeMs = Date.now();
  const summary = check();
  const durationS = Math.round((Date.now() - startTimeMs) / 1000);
  console.log(`ok ${title}: ${summary} (${durationS} s)`);
};

/** Returns the dependencies that hold native code, except React Native itself. */
const listNativeLibraries = () => {
  const {dependencies} = readJson(path.join(PROJECT_ROOT, 'package.json'));
  const hasPodspec = name =>
    fs
      .readdirSync(path.join(PACKAGES_DIRECTORY, name))
      .some(fileName => fileName.endsWith('.podspec'));
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
};

const checkAutolinking = () => {
  const {dependencies, project} = JSON.parse(runReactNativeCli(['config']));
  const libraries = listNativeLibraries();

  for (const platform of PLATFORMS) {
    assert(project[platform], `native project not found: platform=${platform}`);
    for (const name of libraries) {
      assert(
        dependencies[name]?.platforms[platform],
        `package is not autolinked: name=${name} platform=${platform}`,
      );
    }
  }
  return `${libraries.length} libraries on both platforms`;
};

const checkCodegen = platform => {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  const generatedPaths = fs.readdirSync(outputPath, {recursive: true});
  const specNames = listNativeLibraries()
    .map(name => readJson(path.join(PACKAGES_DIRECTORY, name, 'package.json')))
    .map(({codegenConfig}) => codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);

  for (const specName of specNames) {
    assert(
      generatedPaths.some(filePath => filePath.includes(specName)),
      `no code generated: specName=${specName} platform=${platform}`,
    );
  }
  return `${specNames.length} specifications`;
};

/** Builds Hermes bytecode with the options of a release build. */
const buildBundle = ({entryFile, platform}) => {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = path.join(outputDirectory, 'bundle.js.map');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');

  runReactNativeCli([
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${METRO_WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
  ]);
  runCommand(
    path.join(
      PACKAGES_DIRECTORY,
      'hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );

  const {sources} = readJson(sourceMapPath);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  return {
    devSources: sources.filter(source => source.startsWith(DEV_DIRECTORY)),
    summary: `${sources.length} modules, ${sizeMb} MB of bytecode`,
  };
};

const checkReleaseBundle = platform => {
  const {devSources, summary} = buildBundle({entryFile: 'index.js', platform});
  assert(
    devSources.length === 0,
    `release bundle contains dev/ modules: platform=${platform}\n${devSources.join('\n')}`,
  );
  return `${summary}, none from dev/`;
};

const checkSimulatorBundle = platform => {
  const {devSources, summary} = buildBundle({
    entryFile: 'dev/index.js',
    platform,
  });
  // Proves that the release check is able to detect a dev/ module.
  assert(
    devSources.length > 0,
    `source map lists no module under ${DEV_DIRECTORY}: platform=${platform}`,
  );
  return `${summary}, ${devSources.length} from dev/`;
};

try {
  runCheck('autolinking', checkAutolinking);
  for (const platform of PLATFORMS) {
    runCheck(`${platform} codegen`, () => checkCodegen(platform));
    runCheck(`${platform} index.js`, () => checkReleaseBundle(platform));
    runCheck(`${platform} dev/index.js`, () => checkSimulatorBundle(platform));
  }
} catch (error) {
  console.error(`not ok: ${error.message}`);
  process.exitCode = 1;
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
