import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {wizardStepOpened} from '../../../redux/commissioning/commissioningSlice';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import {identifyDevice} from '../../../redux/connection/connectionThunks';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Hero from '../../components/Hero';
import FooterHint from '../../components/FooterHint';
import LinkCard from '../linking/LinkCard';
import LinkMenu from '../linking/LinkMenu';
import {useInitialRequest} from '../useInitialRequest';
import StepScreen from './StepScreen';

const IdentifyStep = ({link, onChangeLink}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
      secondaryButton={{
        label: t('wizard.identify.deny'),
        onPress: () => setIsMenuOpen(true),
      }}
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
      <LinkMenu
        isOpen={isMenuOpen}
        title={t('wizard.identify.wrongLock.title')}
        message={t('wizard.identify.wrongLock.message', {
          name: link.device.name,
        })}
        unlinkItem={{
          icon: 'bluetooth-searching',
          label: t('wizard.identify.wrongLock.connectOther'),
          description: t('wizard.identify.wrongLock.connectOtherDescription'),
        }}
        onChangeLink={onChangeLink}
        onUnlinked={() => navigation.popTo('Scan')}
        onClose={() => setIsMenuOpen(false)}
      />
    </StepScreen>
  );
};

export default IdentifyStep;
