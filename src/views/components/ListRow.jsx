import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../assets/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * @param {ReactNode} [props.leading] Usually an IconCircle.
 * @param {ReactNode} [props.children] Extra lines under the subtitle.
 * @param {ReactNode} [props.trailing] A chip, value or icon; part of the row.
 * @param {ReactNode} [props.control] A button of its own, outside the row's
 *   touch area, because screen readers cannot reach nested buttons.
 * @param {string} [props.accessibleLabel] Defaults to the row's texts.
 */
const ListRow = ({
  leading,
  title,
  titleTone,
  subtitle,
  children,
  trailing,
  control,
  accessibleLabel,
  isDisabled,
  onPress,
}) => {
  const contentStyle = [styles.content, control && styles.beforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={isDisabled ? 'neutral' : titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="neutral">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibleLabel}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibleLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  beforeControl: {paddingRight: spacing.xs},
  texts: {flex: 1},
  control: {flexDirection: 'row', paddingRight: spacing.xs},
});

export default ListRow;
