import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import {selectIsWriting} from '../../../redux/deviceWrite/deviceWriteSlice';
import Button from '../../components/Button';
import FooterHint from '../../components/FooterHint';
import StopMachineHint from './StopMachineHint';

/**
 * The footer of a screen that writes. An unsecured gate does not disable it,
 * because the refusal explains more than a grey button.
 *
 * @param {string} [props.errorText] Why the form cannot be written as it is.
 */
const WriteButton = ({errorText, onPress}) => {
  const {t} = useTranslation();
  const isLinkUp = useSelector(selectIsLinkUp);
  const isWriting = useSelector(selectIsWriting);

  const renderHint = () => {
    if (!isLinkUp) {
      return (
        <FooterHint
          icon="bluetooth-disabled"
          tone="neutral"
          text={t('write.needsLink')}
        />
      );
    }
    return errorText ? (
      <FooterHint icon="error" tone="fault" text={errorText} />
    ) : (
      <StopMachineHint />
    );
  };

  return (
    <>
      {renderHint()}
      <Button
        icon="file-upload"
        label={t(isWriting ? 'write.writing' : 'write.action')}
        isBusy={isWriting}
        isDisabled={!isLinkUp}
        onPress={onPress}
      />
    </>
  );
};

export default WriteButton;
