import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {findDifferingFields} from '../../../domain/deviceConfig';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import {readDeviceConfig} from '../../../redux/deviceWrite/deviceReadThunks';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';

/**
 * Follows a write without a read-back: offers another read, then reports it.
 *
 * @param {Object|null} props.deviceConfig Null until the lock is read again.
 */
const ConfigRereadNotice = ({sent, deviceConfig}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isLinkUp = useSelector(selectIsLinkUp);
  const [readStatus, setReadStatus] = useState('idle');

  const handleRead = async () => {
    setReadStatus('reading');
    const error = await dispatch(readDeviceConfig());
    setReadStatus(error ? 'failed' : 'idle');
  };

  if (!deviceConfig) {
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
  }

  const isApplied = findDifferingFields(sent, deviceConfig).length === 0;
  return (
    <Notice
      tone="action"
      title={t('write.reread.title')}
      message={t(isApplied ? 'write.reread.matches' : 'write.reread.differs')}
    />
  );
};

export default ConfigRereadNotice;
