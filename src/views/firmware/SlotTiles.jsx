import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../assets/theme';
import {SLOTS} from '../../domain/enums';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Chip from '../components/Chip';
import TileGrid from '../components/TileGrid';

const STATE_CHIPS = {
  active: {icon: 'shield', tone: 'ok'},
  inactive: {icon: 'radio-button-unchecked', tone: 'neutral'},
  previous: {icon: 'history', tone: 'neutral'},
  fallback: {icon: 'history', tone: 'neutral'},
  preparing: {icon: 'hourglass-top', tone: 'action'},
  sending: {icon: 'download', tone: 'action'},
  paused: {icon: 'pause', tone: 'warning'},
  verifying: {icon: 'fact-check', tone: 'action'},
  restarting: {icon: 'restart-alt', tone: 'action'},
  selfTest: {icon: 'science', tone: 'action'},
};

/**
 * Both flash slots. `from` describes `fromSlot`, and `to` the other one.
 *
 * @param {{version: string, state: keyof STATE_CHIPS}} props.from
 */
const SlotTiles = ({fromSlot, from, to, note}) => {
  const {t} = useTranslation();

  return (
    <>
      <TileGrid>
        {SLOTS.map(slot => {
          const {version, state} = slot === fromSlot ? from : to;
          const name = t('firmware.slots.name', {slot});
          const stateText = t(`firmware.slots.states.${state}`);
          return (
            <Card
              key={slot}
              isFlush
              accessible
              aria-label={`${name}: ${version}, ${stateText}`}
              style={styles.tile}>
              <AppText variant="secondary" tone="neutral">
                {name}
              </AppText>
              <AppText variant="subtitle">{version}</AppText>
              <Chip label={stateText} {...STATE_CHIPS[state]} />
            </Card>
          );
        })}
      </TileGrid>
      {note && (
        <AppText variant="secondary" tone="neutral" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
  },
  note: {paddingHorizontal: spacing.xs},
});

export default SlotTiles;
