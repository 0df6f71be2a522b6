import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import {getValidationParams} from '../../../domain/limits';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import DeviceAvatar from '../DeviceAvatar';
import DeviceStatusChip from '../DeviceStatusChip';

/**
 * @param {string} [props.masterName] For a slave in a project with several networks.
 * @param {import('../../../domain/deviceStatus').DeviceStatus} [props.status]
 * @param {import('../../../domain/topology').TopologyError} [props.error]
 */
const DeviceRow = ({device, masterName, status, error, control, onPress}) => {
  const {t} = useTranslation();
  const roleText = masterName
    ? t('projects.device.slaveOf', {name: masterName})
    : t(`values.role.${device.role}`);
  const errorText =
    error && t(error.key, {...getValidationParams(), ...error.params});
  const accessibleLabel = [
    device.name,
    roleText,
    device.nodeAddress && `${t('fields.nodeAddress')} ${device.nodeAddress}`,
    status && t(`projects.deviceStatus.${status}`),
    errorText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ListRow
      leading={<DeviceAvatar device={device} tone={error && 'fault'} />}
      title={device.name}
      accessibleLabel={accessibleLabel}
      control={control}
      onPress={onPress}>
      <View style={styles.details}>
        <AppText variant="secondary" tone="neutral" style={styles.role}>
          {roleText}
        </AppText>
        {status && <DeviceStatusChip status={status} />}
      </View>
      {error && (
        <AppText variant="secondary" tone="fault">
          {errorText}
        </AppText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  role: {maxWidth: '100%'},
});

export default DeviceRow;
