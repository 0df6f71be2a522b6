import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {isPinError, isValidPin} from '../../domain/connection';
import {
  cancelPrompt,
  reconnectDevice,
  submitPin,
} from '../../redux/connection/connectionThunks';
import {openSystemSettings} from '../../redux/connection/scanThunks';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import ConnectFailure from './ConnectFailure';
import ConnectProgress from './ConnectProgress';
import LockoutCountdown from './LockoutCountdown';
import PinForm from './PinForm';
import {useLockoutRemainingS} from './useLockoutRemainingS';

const SETTINGS_PAGES_BY_ERROR_CODE = {
  bondLost: 'bluetooth',
  bluetoothUnauthorized: 'app',
};

/**
 * Asks for the PIN, then shows the attempt's progress, failure or lockout. The
 * stages share one Dialog, so that it does not close between them.
 *
 * @param {import('../../redux/connection/connectionSlice').ConnectPrompt} props.prompt
 */
const ConnectDialog = ({prompt, onConnected}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {serial, name, isPending, error} = prompt;
  const lockoutRemainingS = useLockoutRemainingS(serial);
  const [pin, setPin] = useState('');
  const [isPinIncomplete, setIsPinIncomplete] = useState(false);
  const deviceLabel = name ? `${name} · ${serial}` : serial;

  const handleClose = () => dispatch(cancelPrompt());

  const handlePinChange = text => {
    setPin(text);
    setIsPinIncomplete(false);
  };

  const connect = async () => {
    const failure = await dispatch(submitPin(pin));
    if (failure === null) {
      onConnected?.();
    } else if (isPinError(failure)) {
      setPin('');
    }
  };

  const handleSubmit = () => {
    if (isValidPin(pin)) {
      connect();
    } else {
      setIsPinIncomplete(true);
    }
  };

  // Without a typed PIN, the failure came from an automatic reconnect.
  const handleRetry = () => {
    if (pin) {
      connect();
    } else {
      handleClose();
      dispatch(reconnectDevice());
    }
  };

  const renderDismissButton = label => (
    <Button key="dismiss" variant="tonal" label={label} onPress={handleClose} />
  );

  if (isPending) {
    return (
      <Dialog
        onClose={handleClose}
        buttons={[renderDismissButton(t('actions.cancel'))]}>
        <ConnectProgress deviceLabel={deviceLabel} />
      </Dialog>
    );
  }

  if (lockoutRemainingS > 0) {
    return (
      <Dialog
        onClose={handleClose}
        buttons={[renderDismissButton(t('actions.close'))]}>
        <LockoutCountdown remainingS={lockoutRemainingS} />
      </Dialog>
    );
  }

  if (error && !isPinError(error)) {
    const settingsPage = SETTINGS_PAGES_BY_ERROR_CODE[error.code];
    const remedy = settingsPage
      ? {
          label: t('actions.openSettings'),
          onPress: () => dispatch(openSystemSettings(settingsPage)),
        }
      : {label: t('actions.retry'), onPress: handleRetry};
    return (
      <Dialog
        onClose={handleClose}
        buttons={[
          renderDismissButton(t('actions.close')),
          <Button key="remedy" {...remedy} />,
        ]}>
        <ConnectFailure error={error} deviceLabel={deviceLabel} />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('connection.pin.title')}
      onClose={handleClose}
      buttons={[
        renderDismissButton(t('actions.cancel')),
        <Button
          key="connect"
          label={t('connection.pin.connect')}
          onPress={handleSubmit}
        />,
      ]}>
      <PinForm
        deviceLabel={deviceLabel}
        pin={pin}
        isIncomplete={isPinIncomplete}
        error={error}
        onChange={handlePinChange}
        onSubmit={handleSubmit}
      />
    </Dialog>
  );
};

export default ConnectDialog;
