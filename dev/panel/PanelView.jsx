import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../src/assets/theme';
import ListCard from '../../src/views/components/ListCard';
import LockDetails from './LockDetails';
import LockRow from './LockRow';
import PanelHeader from './PanelHeader';
import {useSiteChanges} from './useSiteChanges';

const PanelView = ({site, selection, phoneControls, onClose}) => {
  useSiteChanges(site);

  const handleReset = () => {
    site.phone.reset();
    site.locks.forEach(lock => lock.reset());
  };

  return (
    <View role="complementary" aria-label="Simulator" style={styles.panel}>
      <PanelHeader onReset={handleReset} onClose={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <View role="radiogroup" aria-label="Simulator: locks">
          <ListCard>
            {site.locks.map(lock => (
              <LockRow
                key={lock.deviceId}
                lock={lock}
                isSelected={lock === selection.lock}
                onPress={() => selection.selectLock(lock)}
              />
            ))}
          </ListCard>
        </View>
        <LockDetails
          phone={site.phone}
          selection={selection}
          phoneControls={phoneControls}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flex: 1, backgroundColor: colors.background},
  content: {gap: spacing.md, padding: spacing.md},
});

export default PanelView;
