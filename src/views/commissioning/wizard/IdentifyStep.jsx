import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {wizardStepOpened} from '../../../redux/commissioning/commissioningSlice';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import {identifyDevice} from '../../../redux/connection/connectionThunks';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Hero from '../../components/Hero';
import FooterHint from '../../configure/FooterHint';
import LinkCard from '../linking/LinkCard';
import {useInitialRequest} from '../useInitialRequest';
import StepScreen from './StepScreen';

const IdentifyStep = ({link, onChangeLink}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isLinkUp = useSelector(selectIsLinkUp);
  const {hasSucceeded, isPending, error, sendRequest} =
    useInitialRequest(identifyDevice);

  return (
    <StepScreen
      footerNote={
        !hasSucceeded &&
        !isPending && (
          <FooterHint
            icon="info"
            tone="neutral"
            text={t('wizard.identify.required')}
          />
        )
      }
      primaryButton={{
        label: t('wizard.identify.confirm'),
        isDisabled: !hasSucceeded,
        onPress: () => dispatch(wizardStepOpened('apply')),
      }}>
      {error && <ErrorNotice error={error} />}
      <Card>
        <Hero
          icon="flare"
          title={t('wizard.identify.title')}
          message={t('wizard.identify.message', {name: link.device.name})}
        />
        <Button
          variant="tonal"
          icon="lightbulb"
          label={t('wizard.identify.repeat')}
          isBusy={isPending}
          isDisabled={!isLinkUp}
          onPress={sendRequest}
        />
      </Card>
      <LinkCard link={link} onChangeLink={onChangeLink} />
    </StepScreen>
  );
};

export default IdentifyStep;
