import commissioning from './commissioning.json';
import common from './common.json';
import configure from './configure.json';
import connection from './connection.json';
import diagnostics from './diagnostics.json';
import firmware from './firmware.json';
import monitor from './monitor.json';
import projects from './projects.json';
import settings from './settings.json';

export const enBundles = [
  commissioning,
  common,
  configure,
  connection,
  diagnostics,
  firmware,
  monitor,
  projects,
  settings,
];
