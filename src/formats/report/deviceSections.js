import {LOCK_MODES} from '../../domain/enums';
import {listNetworks} from '../../domain/networks';
import {markup, renderRowGroup, renderTable} from './markup';

const NO_VALUE = '–';

const SETTING_WIDTH_PERCENTS = {
  lockMode: 18,
  releaseDelayMs: 12,
  inputType: 14,
  underVoltageV: 10,
  overVoltageV: 10,
  autoRelock: 10,
};

const renderStatus = (status, t) => {
  const label = t(`projects.deviceStatus.${status}`);
  return status === 'signedOff'
    ? markup`<b class="ok">✓ ${label}</b>`
    : markup`<b class="warning">${label}</b>`;
};

/** @param {import('../handoverReport').ReportContext} context */
export const renderOpenItems = ({openDevices, statuses, formatters, t}) => {
  const columns = [
    {label: t('report.device'), widthPercent: 30},
    {label: t('fields.status'), widthPercent: 20},
    {label: t('report.openItems.action'), widthPercent: 50},
  ];
  const rowGroups = openDevices.map(({id, name, serial, testFailedAt}) =>
    renderRowGroup([
      markup`<b>${name}</b><small>${serial ?? ''}</small>`,
      renderStatus(statuses[id], t),
      testFailedAt
        ? markup`<b class="fault">${t('report.openItems.testFailed', {time: formatters.formatDateTime(testFailedAt)})}</b>`
        : t(`report.openItems.actions.${statuses[id]}`),
    ]),
  );
  return markup`
<h2>${t('report.openItems.title')}</h2>
${rowGroups.length > 0 ? renderTable(columns, rowGroups) : markup`<p>${t('report.openItems.none')}</p>`}`;
};

const groupByNetwork = (devices, t) =>
  [
    ...listNetworks(devices).map(({master, slaves}) => ({
      title: t('report.topology.network', {name: master.name}),
      members: [
        master,
        ...slaves.sort(
          (first, second) => first.nodeAddress - second.nodeAddress,
        ),
      ],
    })),
    {
      title: t('report.topology.standalone'),
      members: devices.filter(device => device.role === 'standalone'),
    },
  ].filter(({members}) => members.length > 0);

/**
 * A signed-off device shows only the version that was tested. For any other,
 * the last seen one is newer.
 */
const findFirmwareVersion = (device, context) => {
  const record = context.latestRecords.get(device.id);
  const recordedVersion =
    record?.serial === device.serial && device.firmwareChangedAt === null
      ? record.firmwareVersion
      : null;
  const seenVersion = context.knownDevices[device.serial]?.firmwareVersion;
  return context.statuses[device.id] === 'signedOff'
    ? recordedVersion
    : (seenVersion ?? recordedVersion);
};

/** @param {import('../handoverReport').ReportContext} context */
export const renderTopology = context => {
  const {projectData, statuses, t} = context;
  const columns = [
    {label: t('report.device'), widthPercent: 26},
    {label: t('fields.role'), widthPercent: 12},
    {label: t('report.topology.address'), widthPercent: 8},
    {label: t('fields.serial'), widthPercent: 14},
    {label: t('fields.model'), widthPercent: 11},
    {label: t('fields.firmwareVersion'), widthPercent: 10},
    {label: t('fields.status'), widthPercent: 19},
  ];
  const renderDevice = device =>
    renderRowGroup([
      markup`<b>${device.name}</b>`,
      t(`values.role.${device.role}`),
      device.nodeAddress ?? NO_VALUE,
      device.serial ?? NO_VALUE,
      device.model ?? NO_VALUE,
      findFirmwareVersion(device, context) ?? NO_VALUE,
      renderStatus(statuses[device.id], t),
    ]);
  return markup`
<h2>${t('report.topology.title')}</h2>
<p class="intro">${t('report.topology.intro')}</p>
${groupByNetwork(projectData.devices, t).map(
  ({title, members}) =>
    markup`<h3>${title}</h3>${renderTable(columns, members.map(renderDevice))}`,
)}`;
};

/** @param {import('../handoverReport').ReportContext} context */
export const renderSettings = ({projectData, statuses, formatters, t}) => {
  const fields = Object.keys(SETTING_WIDTH_PERCENTS);
  const columns = [
    {label: t('report.device'), widthPercent: 26},
    ...fields.map(field => ({
      label: t(`report.settings.columns.${field}`),
      widthPercent: SETTING_WIDTH_PERCENTS[field],
    })),
  ];
  const renderDevice = device =>
    renderRowGroup([
      markup`<b>${device.name}</b>${
        statuses[device.id] === 'signedOff'
          ? markup`<small>${device.serial}</small>`
          : markup`<small class="warning">${t('report.settings.plannedOnly')}</small>`
      }`,
      ...fields.map(field =>
        formatters.formatConfigValue(field, device[field]),
      ),
    ]);
  const lockModeLegend = LOCK_MODES.map(
    mode =>
      `${t(`values.lockMode.${mode}`)}: ${t(`values.lockModeConsequence.${mode}`)}.`,
  ).join(' ');
  return markup`
<h2>${t('report.settings.title')}</h2>
<p class="intro">${t('report.settings.intro')} ${lockModeLegend}</p>
${renderTable(columns, projectData.devices.map(renderDevice))}`;
};
