import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import {getRecordName} from '../../../domain/commissioningProgress';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';

const RecordCard = ({record, isCurrent, onPress}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const name = getRecordName(record);
  const tone = isCurrent ? 'ok' : 'neutral';
  const stateText = isCurrent
    ? t('projects.deviceStatus.signedOff')
    : t('records.earlier');
  const timeText = formatDateTime(record.signedAt);

  return (
    <Card isFlush>
      <ListRow
        leading={
          <IconCircle icon={isCurrent ? 'verified' : 'history'} tone={tone} />
        }
        title={name}
        trailing={<Icon name="chevron-right" />}
        accessibleLabel={`${name}, ${stateText}, ${record.serial}, ${timeText}`}
        onPress={onPress}>
        <View style={styles.statusLine}>
          <AppText variant="label" tone={tone}>
            {stateText}
          </AppText>
          <AppText variant="secondary" tone="neutral">
            {record.serial}
          </AppText>
        </View>
        <AppText variant="secondary" tone="neutral">
          {timeText}
        </AppText>
      </ListRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  statusLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});

export default RecordCard;
