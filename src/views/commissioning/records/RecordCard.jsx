import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';

const RecordCard = ({record, isCurrent, onPress}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {name} = record.configSnapshot;
  const tone = isCurrent ? 'ok' : 'neutral';
  const stateText = isCurrent
    ? t('projects.deviceStatus.signedOff')
    : t('records.earlier');
  const statusLine = `${stateText} · ${record.serial}`;
  const timeText = formatDateTime(record.signedAt);

  return (
    <Card isFlush>
      <ListRow
        leading={
          <IconCircle icon={isCurrent ? 'verified' : 'history'} tone={tone} />
        }
        title={name}
        trailing={<Icon name="chevron-right" />}
        accessibleLabel={`${name}, ${statusLine}, ${timeText}`}
        onPress={onPress}>
        <AppText variant="label" tone={tone}>
          {statusLine}
        </AppText>
        <AppText variant="secondary" tone="neutral">
          {timeText}
        </AppText>
      </ListRow>
    </Card>
  );
};

export default RecordCard;
