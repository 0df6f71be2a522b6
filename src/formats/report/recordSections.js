import {TEST_STEPS} from '../../domain/functionalTest';
import {markup, renderRowGroup, renderTable} from './markup';

const renderResult = (hasPassed, t) =>
  hasPassed
    ? markup`<span class="ok">✓ ${t('records.passed')}</span>`
    : markup`<b class="fault">${t('records.notPassed')}</b>`;

const renderRecord = (record, {formatters, t}) => {
  const {serial, firmwareVersion, note, signedAt} = record;
  const hardware = firmwareVersion
    ? `${serial} · ${t('fields.firmwareVersion')} ${firmwareVersion}`
    : serial;
  return renderRowGroup(
    [
      markup`<b>${record.configSnapshot.name}</b><small>${hardware}</small>`,
      ...TEST_STEPS.map(step => renderResult(record.testResults[step], t)),
      record.technician,
      markup`${formatters.formatDate(signedAt)}<small>${formatters.formatTime(signedAt)}</small>`,
    ],
    note && `${t('records.note')}: ${note}`,
  );
};

const renderSection = (name, records, context) => {
  const {t} = context;
  const columns = [
    {label: t('report.device'), widthPercent: 26},
    ...TEST_STEPS.map(step => ({
      label: t(`functionalTest.steps.${step}`),
      widthPercent: 13,
    })),
    {label: t('records.technician'), widthPercent: 21},
    {label: t('records.signedAt'), widthPercent: 14},
  ];
  return records.length === 0
    ? ''
    : markup`
<h2>${t(`report.${name}.title`)}</h2>
<p class="intro">${t(`report.${name}.intro`)}</p>
${renderTable(
  columns,
  records.map(record => renderRecord(record, context)),
)}`;
};

/**
 * A record that no longer applies is listed apart, so that a passed test is
 * never read as the state of a changed or replaced lock.
 *
 * @param {import('../handoverReport').ReportContext} context
 */
export const renderRecords = context => {
  const {currentRecords, projectData} = context;
  const earlierRecords = projectData.commissioning.filter(
    record => !currentRecords.includes(record),
  );
  return [
    renderSection('currentRecords', currentRecords, context),
    renderSection('earlierRecords', earlierRecords, context),
  ];
};
