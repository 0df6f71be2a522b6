import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_BAR_FONT_SCALE, spacing} from '../../assets/theme';
import {
  diagnosticsClosed,
  selectHistoryExport,
  selectIsHistoryEmpty,
  selectUsage,
} from '../../redux/diagnostics/diagnosticsSlice';
import {
  exportHistory,
  loadUsage,
} from '../../redux/diagnostics/diagnosticsThunks';
import {
  selectCanReadDevice,
  selectCurrentFaults,
} from '../../redux/diagnostics/monitorSelectors';
import {MaxFontScaleContext} from '../components/maxFontScaleContext';
import SegmentedControl from '../components/SegmentedControl';
import DeviceScreen from '../connection/DeviceScreen';
import ActiveTab from './ActiveTab';
import ExportFailureDialog from './ExportFailureDialog';
import ExportProgress from './ExportProgress';
import HistoryTab from './HistoryTab';
import UsageTab from './UsageTab';

const TABS = {active: ActiveTab, history: HistoryTab, usage: UsageTab};

const DiagnosticsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [tab, setTab] = useState('active');
  const canReadDevice = useSelector(selectCanReadDevice);
  const faultCount = useSelector(state => selectCurrentFaults(state)?.length);
  const isHistoryEmpty = useSelector(selectIsHistoryEmpty);
  const isReadingUsage = useSelector(selectUsage).readId !== null;
  const isExporting = useSelector(
    state => selectHistoryExport(state).readId !== null,
  );

  // A running export would otherwise open the share sheet over another screen.
  useEffect(
    () => () => {
      dispatch(diagnosticsClosed());
    },
    [dispatch],
  );

  const actionsByTab = {
    history: {
      icon: 'ios-share',
      label: t('diagnostics.export.action'),
      isDisabled: !canReadDevice || isExporting || isHistoryEmpty,
      onPress: () => dispatch(exportHistory()),
    },
    usage: {
      icon: 'refresh',
      label: t('diagnostics.usage.refresh'),
      isDisabled: !canReadDevice || isReadingUsage,
      onPress: () => dispatch(loadUsage()),
    },
  };

  const tabOptions = Object.keys(TABS).map(value => ({
    value,
    label:
      value === 'active' && faultCount > 0
        ? t('diagnostics.tabs.activeWithCount', {count: faultCount})
        : t(`diagnostics.tabs.${value}`),
  }));

  const Tab = TABS[tab];

  return (
    <DeviceScreen
      hasOwnList
      title={t('diagnostics.title')}
      action={actionsByTab[tab]}
      footer={isExporting && <ExportProgress />}>
      <View style={styles.tabs}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <SegmentedControl
            isTabList
            label={t('diagnostics.title')}
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        </MaxFontScaleContext>
      </View>
      <Tab />
      <ExportFailureDialog />
    </DeviceScreen>
  );
};

const styles = StyleSheet.create({
  tabs: {padding: spacing.lg, paddingBottom: spacing.xs},
});

export default DiagnosticsScreen;
