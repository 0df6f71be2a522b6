import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectCanReadDevice} from '../../../redux/diagnostics/monitorSelectors';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';

/** Replaces the diagram until the first read of the nodes succeeds. */
const NodesUnavailable = ({hasFailed}) => {
  const {t} = useTranslation();
  const canReadDevice = useSelector(selectCanReadDevice);

  if (!canReadDevice) {
    return (
      <EmptyState
        icon="bluetooth-disabled"
        tone="neutral"
        title={t('network.notConnected.title')}
        message={t('network.notConnected.message')}
      />
    );
  }
  return hasFailed ? (
    <EmptyState
      icon="error"
      tone="fault"
      title={t('network.readFailed.title')}
      message={t('network.readFailed.message')}
    />
  ) : (
    <LoadingState label={t('network.loading')} />
  );
};

export default NodesUnavailable;
