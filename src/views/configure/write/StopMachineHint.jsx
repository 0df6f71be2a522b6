import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import FooterHint from '../../components/FooterHint';

const selectIsOutputOn = state =>
  selectLiveTelemetry(state)?.safetyOutput === true;

/** Goes above a button that writes. It shows while the safety output is ON. */
const StopMachineHint = () => {
  const {t} = useTranslation();

  return (
    useSelector(selectIsOutputOn) && (
      <FooterHint icon="warning" tone="warning" text={t('write.stopMachine')} />
    )
  );
};

export default StopMachineHint;
