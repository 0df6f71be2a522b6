import {useTranslation} from 'react-i18next';

import {TEST_STEPS} from '../../../domain/functionalTest';
import CheckRow from '../../components/CheckRow';
import InfoDialog from '../../components/InfoDialog';
import ListCard from '../../components/ListCard';
import SectionHeader from '../../components/SectionHeader';
import ValueRow from '../../components/ValueRow';
import {useFormatters} from '../../hooks/useFormatters';
import ConfigCard from '../ConfigCard';

const RecordDialog = ({record, isCurrent, onClose}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const facts = [
    [t('records.technician'), record.technician],
    [t('records.signedAt'), formatDateTime(record.signedAt)],
    [t('records.note'), record.note],
    [t('fields.serial'), record.serial],
    [t('fields.model'), record.model],
    [t('fields.firmwareVersion'), record.firmwareVersion],
    [t('records.appVersion'), record.appVersion],
  ].filter(([, value]) => value);

  return (
    <InfoDialog
      title={record.configSnapshot.name}
      message={isCurrent ? undefined : t('records.earlierMessage')}
      onClose={onClose}>
      <ListCard>
        {facts.map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </ListCard>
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
      <SectionHeader title={t('records.settings')} />
      <ConfigCard config={record.configSnapshot} />
    </InfoDialog>
  );
};

export default RecordDialog;
