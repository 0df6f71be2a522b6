import {StyleSheet, View} from 'react-native';

import {spacing} from '../../src/assets/theme';
import AppText from '../../src/views/components/AppText';
import Card from '../../src/views/components/Card';
import Chip from '../../src/views/components/Chip';
import ControlRow from './ControlRow';
import PanelTabs from './PanelTabs';
import StoredValues from './StoredValues';
import {
  getFaultControls,
  getLinkControls,
  getMachineControls,
  getPhoneControls,
  getUpdateControls,
} from './controlGroups';
import {getLiveChips} from './lockDescriptions';

const TAB_NAMES = ['Machine', 'Faults', 'Link', 'Update', 'Stored', 'Phone'];

const LockDetails = ({phone, selection, phoneControls = []}) => {
  const {lock, tabName, selectTab} = selection;
  const controls = {
    Machine: getMachineControls(lock),
    Faults: getFaultControls(lock),
    Link: getLinkControls(lock),
    Update: getUpdateControls(lock, phone),
    Phone: [...getPhoneControls(phone), ...phoneControls],
  }[tabName];

  return (
    <Card isFlush>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" style={styles.name}>
          {lock.getConfig().name}
        </AppText>
        {getLiveChips(lock).map(chip => (
          <Chip key={chip.icon} {...chip} />
        ))}
      </View>
      <PanelTabs
        names={TAB_NAMES}
        selectedName={tabName}
        onSelect={selectTab}
      />
      <View style={styles.rows}>
        {controls ? (
          controls.map(control => (
            <ControlRow key={control.label} control={control} />
          ))
        ) : (
          <StoredValues lock={lock} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  name: {flexGrow: 1, maxWidth: '100%'},
  rows: {gap: spacing.sm, padding: spacing.md},
});

export default LockDetails;
