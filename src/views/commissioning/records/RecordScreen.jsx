import {useTranslation} from 'react-i18next';

import {getRecordName} from '../../../domain/commissioningProgress';
import {TEST_STEPS} from '../../../domain/functionalTest';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import ValueRow from '../../components/ValueRow';
import {useFormatters} from '../../hooks/useFormatters';
import ConfigSection from '../ConfigSection';
import {useProjectRecords} from './useProjectRecords';

const RecordScreen = ({route}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {projectId, recordId} = route.params;
  const {projectName, records, currentRecords} = useProjectRecords(projectId);
  const record = records.find(({id}) => id === recordId);
  const details = [
    [t('records.technician'), record.technician],
    [t('records.signedAt'), formatDateTime(record.signedAt)],
    [t('fields.serial'), record.serial],
    [t('fields.model'), record.model],
    [t('fields.firmwareVersion'), record.firmwareVersion],
    [t('records.appVersion'), record.appVersion],
  ].filter(([, value]) => value);

  return (
    <Screen title={getRecordName(record)} subtitle={projectName}>
      {currentRecords.has(record) ? (
        <Notice
          tone="ok"
          icon="verified"
          title={t('projects.deviceStatus.signedOff')}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="history"
          title={t('records.earlier')}
          message={t('records.earlierMessage')}
        />
      )}
      <ListCard>
        {details.map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </ListCard>
      {record.note !== '' && (
        <>
          <SectionHeader title={t('records.note')} />
          <Card>
            <AppText>{record.note}</AppText>
          </Card>
        </>
      )}
      <SectionHeader title={t('functionalTest.title')} />
      <ListCard>
        {TEST_STEPS.map(step => (
          <CheckRow
            key={step}
            state={record.testResults[step] ? 'passed' : 'failed'}
            label={t(`functionalTest.steps.${step}`)}
          />
        ))}
      </ListCard>
      <ConfigSection
        title={t('records.settings')}
        config={record.configSnapshot}
      />
    </Screen>
  );
};

export default RecordScreen;
