import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

const STATE_STYLES = {
  passed: {icon: 'check-circle', tone: 'ok', variant: 'body'},
  blocked: {icon: 'warning', tone: 'warning', variant: 'body'},
  unknown: {icon: 'help', tone: 'neutral', variant: 'body'},
  pending: {icon: 'radio-button-unchecked', tone: 'neutral', variant: 'body'},
  waiting: {icon: 'pending', tone: 'action', variant: 'bodyStrong'},
  running: {icon: 'sync', tone: 'action', variant: 'bodyStrong'},
  paused: {icon: 'pause-circle', tone: 'warning', variant: 'bodyStrong'},
  failed: {icon: 'cancel', tone: 'fault', variant: 'bodyStrong'},
};

/**
 * One line of a checklist: a precondition, an update phase or a test step.
 * Screen readers get "label: state, value".
 *
 * @param {keyof STATE_STYLES} props.state
 */
const CheckRow = ({state, label, value}) => {
  const {t} = useTranslation();
  const {icon, tone, variant} = STATE_STYLES[state];
  const stateText = t(`checkStates.${state}`);
  const details = [...new Set([stateText, value])].filter(Boolean).join(', ');

  return (
    <View accessible aria-label={`${label}: ${details}`} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          variant={variant}
          tone={state === 'pending' ? 'neutral' : undefined}
          style={styles.text}>
          {label}
        </AppText>
        {value ? (
          <AppText
            variant="secondary"
            tone="neutral"
            isTabular
            style={styles.text}>
            {value}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {maxWidth: '100%'},
});

export default CheckRow;
