import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../assets/theme';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import DeviceAvatar from '../../projects/DeviceAvatar';

const CandidateRow = ({candidate, masterName, onPress}) => {
  const {t} = useTranslation();
  const {device, matchReason, isModelMismatch} = candidate;
  const roleText = masterName
    ? t('projects.device.slaveOf', {name: masterName})
    : t(`values.role.${device.role}`);
  const subtitle = [roleText, device.serial].filter(Boolean).join(' · ');
  const chip = isModelMismatch
    ? {
        icon: 'block',
        tone: 'warning',
        label: t('linking.plannedModel', {model: device.model}),
      }
    : matchReason && {
        icon: 'link',
        tone: 'action',
        label: t(`linking.matchReasons.${matchReason}`),
      };

  return (
    <ListRow
      leading={<DeviceAvatar device={device} />}
      title={device.name}
      subtitle={subtitle}
      trailing={<Icon name="chevron-right" />}
      accessibleLabel={[device.name, subtitle, chip?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}>
      {chip && <Chip {...chip} style={styles.chip} />}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginVertical: spacing.xs},
});

export default CandidateRow;
