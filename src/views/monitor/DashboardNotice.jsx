import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {radii, spacing, tones} from '../../assets/theme';
import {
  selectCurrentCause,
  selectCurrentProblem,
  selectHasLiveData,
} from '../../redux/diagnostics/monitorSelectors';
import {selectIsUpdateRunning} from '../../redux/firmware/firmwareSlice';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import CauseNotice from './CauseNotice';
import StaleNotice from './StaleNotice';
import {SEVERITY_APPEARANCE} from './stateAppearance';

// An update needs standby, so advice on switching the output on would end it.
const selectNoticeCause = state =>
  selectIsUpdateRunning(state)
    ? selectCurrentProblem(state)
    : selectCurrentCause(state);

/** A fault leads to Diagnostics; an output that is merely OFF, to the path. */
const DashboardNotice = () => {
  const navigation = useNavigation();
  const hasLiveData = useSelector(selectHasLiveData);
  const cause = useSelector(selectNoticeCause, shallowEqual);

  if (!hasLiveData) {
    return <StaleNotice />;
  }
  if (!cause) {
    return null;
  }

  const {tone} = SEVERITY_APPEARANCE[cause.severity];
  const route = cause.severity === 'info' ? 'ElectricalPath' : 'Diagnostics';

  return (
    <Touchable
      onPress={() => navigation.navigate(route)}
      style={[styles.link, {backgroundColor: tones[tone].tint}]}>
      <View style={styles.notice}>
        <CauseNotice cause={cause} />
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  notice: {flex: 1, marginRight: -spacing.md},
});

export default DashboardNotice;
