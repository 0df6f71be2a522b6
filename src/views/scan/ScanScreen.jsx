import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  promptOpened,
  selectPrompt,
} from '../../redux/connection/connectionSlice';
import {
  scanResultsCleared,
  selectIsScanDelayed,
  selectIsScanning,
} from '../../redux/connection/scanSlice';
import {startScan} from '../../redux/connection/scanThunks';
import {selectScanState} from '../../redux/connection/selectScanState';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import ConnectDialog from '../connection/ConnectDialog';
import NoDevicesFound from './NoDevicesFound';
import ScanFailure from './ScanFailure';
import ScanList from './ScanList';

const ScanScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const {view, error} = useSelector(selectScanState);
  const isScanning = useSelector(selectIsScanning);
  const isDelayed = useSelector(selectIsScanDelayed);
  const prompt = useSelector(selectPrompt);
  const [retryCount, setRetryCount] = useState(0);
  // Scan starts are limited, so opening the dialog alone does not stop the scan.
  const isConnecting = Boolean(prompt?.isPending || prompt?.error);
  const shouldScan = isFocused && !isConnecting && view !== 'updating';

  useFocusEffect(
    useCallback(() => {
      dispatch(scanResultsCleared());
    }, [dispatch]),
  );

  useEffect(() => {
    if (shouldScan) {
      return dispatch(startScan());
    }
  }, [dispatch, shouldScan, retryCount]);

  const renderContent = () => {
    switch (view) {
      case 'updating':
        return (
          <EmptyState
            icon="system-update-alt"
            title={t('errors.updateInProgress.title')}
            message={t('errors.updateInProgress.message')}>
            <Button
              label={t('scan.showUpdate')}
              onPress={() => navigation.navigate('FirmwareUpdate')}
            />
          </EmptyState>
        );
      case 'failed':
        return (
          <ScanFailure
            error={error}
            onRetry={() => setRetryCount(count => count + 1)}
          />
        );
      case 'list':
        return (
          <ScanList
            onSelect={({serial, name}) =>
              dispatch(promptOpened({serial, name}))
            }
          />
        );
      case 'empty':
        return <NoDevicesFound />;
      case 'searching':
        return (
          <LoadingState
            label={t(
              isDelayed ? 'scan.loading.delayed' : 'scan.loading.searching',
            )}
          />
        );
      default:
        return <LoadingState label={t('scan.loading.pending')} />;
    }
  };

  return (
    <Screen
      title={t('actions.connectDevice')}
      banner={
        ['searching', 'list', 'empty'].includes(view) && (
          // It stays while the scan is paused, so that no row moves.
          <Banner
            tone={isScanning ? 'action' : 'neutral'}
            icon={isScanning ? 'bluetooth-searching' : 'pause'}
            text={t(isScanning ? 'scan.searching' : 'scan.paused')}
          />
        )
      }>
      {renderContent()}
      {prompt && !prompt.isReconnect && (
        <ConnectDialog
          key={prompt.serial}
          prompt={prompt}
          onConnected={() => navigation.navigate('Dashboard')}
        />
      )}
    </Screen>
  );
};

export default ScanScreen;
