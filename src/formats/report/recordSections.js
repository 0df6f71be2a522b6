import {getRecordName} from '../../domain/commissioningProgress';
import {TEST_STEPS} from '../../domain/functionalTest';
import {markup, renderRowGroup, renderTable} from './markup';

const renderResult = (hasPassed, isCurrent, t) => {
  if (!hasPassed) {
    return markup`<b class="fault">${t('records.notPassed')}</b>`;
  }
  return isCurrent
    ? markup`<span class="ok">✓ ${t('records.passed')}</span>`
    : t('records.passed');
};

const renderRecord = (record, isCurrent, {formatters, t}) => {
  const {serial, firmwareVersion, note, signedAt} = record;
  const hardware = firmwareVersion
    ? `${serial} · ${t('fields.firmwareVersion')} ${firmwareVersion}`
    : serial;
  return renderRowGroup(
    [
      markup`<b>${getRecordName(record)}</b><small>${hardware}</small>`,
      ...TEST_STEPS.map(step =>
        renderResult(record.testResults[step], isCurrent, t),
      ),
      record.technician,
      markup`${formatters.formatDate(signedAt)}<small>${formatters.formatTime(signedAt)}</small>`,
    ],
    note && `${t('records.note')}: ${note}`,
  );
};

const renderSection = (records, {isCurrent}, context) => {
  const {t} = context;
  const sectionKey = isCurrent
    ? 'report.currentRecords'
    : 'report.earlierRecords';
  const columns = [
    // Only the header row repeats on the next page, so it names the section.
    {
      label: t(isCurrent ? 'report.device' : 'report.earlierRecords.column'),
      widthPercent: 26,
    },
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
<h2>${t(`${sectionKey}.title`)}</h2>
<p class="intro">${t(`${sectionKey}.intro`)}</p>
${renderTable(
  columns,
  records.map(record => renderRecord(record, isCurrent, context)),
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
  const currentRecordSet = new Set(currentRecords);
  const earlierRecords = projectData.commissioning.filter(
    record => !currentRecordSet.has(record),
  );
  return [
    renderSection(currentRecords, {isCurrent: true}, context),
    renderSection(earlierRecords, {isCurrent: false}, context),
  ];
};
