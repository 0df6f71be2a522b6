import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import {readDeviceConfig} from '../../../redux/deviceWrite/deviceReadThunks';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';

/** Offers another read after a write whose read-back failed. */
const RereadButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isLinkUp = useSelector(selectIsLinkUp);
  const [readStatus, setReadStatus] = useState('idle');

  const handleRead = async () => {
    setReadStatus('reading');
    const error = await dispatch(readDeviceConfig());
    setReadStatus(error ? 'failed' : 'idle');
  };

  return (
    isLinkUp && (
      <>
        <Button
          variant="tonal"
          icon="refresh"
          label={t('write.reread.action')}
          isBusy={readStatus === 'reading'}
          onPress={handleRead}
        />
        {readStatus === 'failed' && (
          <FieldError message={t('write.reread.failed')} />
        )}
      </>
    )
  );
};

export default RereadButton;
