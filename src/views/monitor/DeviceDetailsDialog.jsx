import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/theme';
import {
  selectBadFrameCount,
  selectRssi,
} from '../../redux/connection/connectionSlice';
import InfoDialog from '../components/InfoDialog';
import ValueRow from '../components/ValueRow';
import {useFormatters} from '../hooks/useFormatters';

const DeviceDetailsDialog = ({deviceInfo, onClose}) => {
  const {t} = useTranslation();
  const {formatNumber, formatRssi, formatVoltage} = useFormatters();
  const rssi = useSelector(selectRssi);
  const badFrameCount = useSelector(selectBadFrameCount);
  const {minVoltageV, maxVoltageV} = deviceInfo;

  return (
    <InfoDialog title={t('monitor.menu.details')} onClose={onClose}>
      <View style={styles.rows}>
        {['model', 'serial', 'firmwareVersion'].map(field => (
          <ValueRow
            key={field}
            label={t(`fields.${field}`)}
            value={deviceInfo[field]}
          />
        ))}
        <ValueRow
          label={t('monitor.details.activeSlot')}
          value={deviceInfo.activeSlot}
        />
        <ValueRow
          label={t('monitor.details.voltageRange')}
          value={`${formatVoltage(minVoltageV, 3)} – ${formatVoltage(maxVoltageV, 3)}`}
        />
        <ValueRow
          label={t('monitor.details.signal')}
          value={rssi === null ? t('values.noData') : formatRssi(rssi)}
        />
        <ValueRow
          label={t('monitor.details.badFrames')}
          value={formatNumber(badFrameCount)}
        />
      </View>
    </InfoDialog>
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg},
});

export default DeviceDetailsDialog;
