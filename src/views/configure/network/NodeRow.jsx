import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {spacing, tones} from '../../../assets/theme';
import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import {useIsCompact} from '../../hooks/useIsCompact';
import DeviceAvatar from '../../projects/DeviceAvatar';

const BUS_LINE_WIDTH = 3;
// The controls move under a name that would get less width than this.
const MIN_NAME_WIDTH = 120;

/**
 * One device of the diagram: its avatar on the bus line, its texts and controls.
 *
 * @param {{name: string, role: string, nodeAddress: number|null}} props.device
 * @param {ReactNode} [props.children] Further lines under the subtitle.
 */
const NodeRow = ({
  ref,
  device,
  subtitle,
  error,
  hasLineAbove,
  hasLineBelow,
  controls,
  children,
}) => {
  const {fontScale} = useWindowDimensions();
  const gap = useIsCompact() ? spacing.sm : spacing.md;

  return (
    <View ref={ref} style={[styles.row, {gap, paddingLeft: gap + spacing.xs}]}>
      <View style={styles.bus}>
        <View style={[styles.upperLine, hasLineAbove && styles.line]} />
        <DeviceAvatar device={device} tone={error ? 'fault' : undefined} />
        <View style={[styles.lowerLine, hasLineBelow && styles.line]} />
      </View>
      <View style={styles.content}>
        <View style={styles.main}>
          <View
            accessible
            style={[styles.texts, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            <AppText variant="bodyStrong">{device.name}</AppText>
            {subtitle ? (
              <AppText variant="secondary" tone="neutral">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.controls}>{controls}</View>
        </View>
        {(children || error) && (
          <View style={styles.details}>
            {children}
            {error && <FieldError message={error} />}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingRight: spacing.xs},
  bus: {alignItems: 'center'},
  upperLine: {width: BUS_LINE_WIDTH, height: spacing.md},
  lowerLine: {flexGrow: 1, width: BUS_LINE_WIDTH},
  line: {backgroundColor: tones.action.color},
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  details: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingRight: spacing.sm,
  },
  texts: {flexGrow: 1, maxWidth: '100%'},
  controls: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
});

export default NodeRow;
