import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';

/**
 * Shown instead of the lock's settings while there is no current read.
 *
 * @param {Object} props.request From `useInitialRequest`.
 */
const ReadState = ({request: {error, sendRequest}}) => {
  const {t} = useTranslation();
  const isLinkUp = useSelector(selectIsLinkUp);

  if (!isLinkUp) {
    return (
      <EmptyState
        icon="bluetooth-disabled"
        tone="neutral"
        title={t('compare.notConnected.title')}
        message={t('compare.notConnected.message')}
      />
    );
  }
  return error ? (
    <EmptyState
      icon="sync-problem"
      tone="fault"
      title={t('compare.readFailed.title')}
      message={t('compare.readFailed.message')}>
      <Button icon="refresh" label={t('actions.retry')} onPress={sendRequest} />
    </EmptyState>
  ) : (
    <LoadingState label={t('compare.reading')} />
  );
};

export default ReadState;
