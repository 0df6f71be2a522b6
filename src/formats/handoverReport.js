import {APP_VERSION} from '../domain/appVersion';
import {listCurrentRecords} from '../domain/commissioningProgress';
import {deriveDeviceStatuses, findLatestRecords} from '../domain/deviceStatus';
import {
  renderOpenItems,
  renderSettings,
  renderTopology,
} from './report/deviceSections';
import {markup} from './report/markup';
import {renderRecords} from './report/recordSections';
import {renderStylesheet} from './report/stylesheet';

/**
 * @typedef {Object} ReportInput
 * @property {import('../domain/projectSchema').ProjectData} projectData
 * @property {Object<string, Object>} knownDevices By serial.
 * @property {number} createdAt Epoch milliseconds.
 * @property {string} language
 * @property {Function} t
 * @property {Object} formatters From `createFormatters`.
 */

/**
 * A ReportInput plus these fields.
 *
 * @typedef {Object} ReportContext
 * @property {Object<string, string>} statuses By device id.
 * @property {Object[]} openDevices The devices that are not signed off.
 * @property {Map<string, Object>} latestRecords By device id.
 * @property {Object[]} currentRecords One per signed-off device.
 */

/** @returns {ReportContext} */
const createContext = input => {
  const {projectData, knownDevices} = input;
  const statuses = deriveDeviceStatuses(projectData, knownDevices);
  return {
    ...input,
    statuses,
    openDevices: projectData.devices.filter(
      device => statuses[device.id] !== 'signedOff',
    ),
    latestRecords: findLatestRecords(projectData),
    currentRecords: listCurrentRecords(projectData, statuses),
  };
};

const renderSummary = ({projectData, openDevices, currentRecords, t}) => {
  const deviceCount = projectData.devices.length;
  if (deviceCount === 0) {
    return markup`<p class="summary warning"><strong>${t('report.noDevices')}</strong></p>`;
  }
  const isComplete = openDevices.length === 0;
  const progress = t('projects.signedOffProgress', {
    signedOffCount: currentRecords.length,
    deviceCount,
  });
  const summary = isComplete
    ? t('report.complete')
    : t('report.incomplete', {count: openDevices.length});
  return markup`<p class="summary ${isComplete ? 'ok' : 'warning'}"><strong>${progress}</strong><span>${summary}</span></p>`;
};

const renderDetails = context => {
  const {projectData, currentRecords, createdAt, formatters, t} = context;
  const technicians = new Set(currentRecords.map(record => record.technician));
  const details = [
    [t('report.createdAt'), formatters.formatDateTime(createdAt)],
    [t('report.timeZone'), Intl.DateTimeFormat().resolvedOptions().timeZone],
    [t('report.createdWith'), `${t('appName')} ${APP_VERSION}`],
    [t('report.technicians'), [...technicians].join('; ')],
    [t('report.notes'), projectData.project.notes],
  ];
  return markup`<dl>${details
    .filter(([, value]) => value)
    .map(([label, value]) => markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl>`;
};

const renderScope = ({t}) => markup`
<section class="scope">
<h2>${t('report.scope.title')}</h2>
<p>${t('report.scope.text')}</p>
<div class="signatures">${['handedOverBy', 'acceptedBy'].map(
  party =>
    markup`<p>${t(`report.${party}`)}<small>${t('report.signatureLine')}</small></p>`,
)}</div>
</section>`;

/**
 * @param {ReportInput} input
 * @returns {string} One HTML document without scripts or external resources.
 */
export const createHandoverReport = input => {
  const context = createContext(input);
  const {projectData, createdAt, language, formatters, t} = context;
  const {name, site} = projectData.project;
  const title = `${t('report.title')} · ${name}`;
  const deviceSections =
    projectData.devices.length > 0
      ? [
          renderOpenItems(context),
          renderTopology(context),
          renderSettings(context),
        ]
      : [];

  return markup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${renderStylesheet(`${title} · ${formatters.formatDateTime(createdAt)}`)}
</head>
<body>
<header><p class="kind">${t('report.title')}</p><h1>${name}</h1><p class="site">${site}</p></header>
${renderSummary(context)}
${renderDetails(context)}
${deviceSections}
${renderRecords(context)}
${renderScope(context)}
</body>
</html>
`.source;
};
