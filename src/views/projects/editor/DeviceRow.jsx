import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../assets/theme';
import {getValidationParams} from '../../../domain/limits';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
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

  const Content = onPress ? Touchable : View;

  // Not a ListRow: the chip moves under a name that leaves it no room.
  return (
    <View style={styles.row}>
      <Content
        accessible
        aria-label={accessibleLabel}
        onPress={onPress}
        style={styles.content}>
        <DeviceAvatar device={device} tone={error && 'fault'} />
        <View style={styles.details}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{device.name}</AppText>
            <AppText variant="secondary" tone="neutral">
              {roleText}
            </AppText>
          </View>
          {status && <DeviceStatusChip status={status} />}
          {error && (
            <AppText variant="secondary" tone="fault" style={styles.error}>
              {errorText}
            </AppText>
          )}
        </View>
      </Content>
      {control}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: {flexGrow: 1, maxWidth: '100%'},
  error: {width: '100%'},
});

export default DeviceRow;
