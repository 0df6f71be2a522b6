import {StyleSheet, View} from 'react-native';

import {colors} from '../../assets/theme';
import {getSignalLevel} from '../../domain/scanResults';
import AppText from '../components/AppText';
import {useFormatters} from '../hooks/useFormatters';

const BAR_HEIGHTS = [6, 11, 16];

const SignalStrength = ({rssi}) => {
  const {formatRssi} = useFormatters();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              {height},
              index < getSignalLevel(rssi) && styles.activeBar,
            ]}
          />
        ))}
      </View>
      <AppText variant="secondary" tone="neutral" isTabular>
        {formatRssi(rssi)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'flex-end', gap: 2},
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 1, backgroundColor: colors.divider},
  activeBar: {backgroundColor: colors.secondaryText},
});

export default SignalStrength;
