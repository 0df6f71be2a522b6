import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {chooseForAll, planSync} from '../../../domain/configSync';
import {CONFIG_FIELDS, findDifferingFields} from '../../../domain/deviceConfig';
import {readDeviceConfig} from '../../../redux/deviceWrite/deviceReadThunks';
import {openTestStep} from '../../../redux/commissioning/wizardThunks';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import TextButton from '../../components/TextButton';
import WriteFailure from '../../configure/write/WriteFailure';
import ConfigSection from '../ConfigSection';
import Introduction from '../Introduction';
import ChangeList from '../sync/ChangeList';
import ReadState from '../sync/ReadState';
import SyncDialogs from '../sync/SyncDialogs';
import SyncHint from '../sync/SyncHint';
import {useSync} from '../sync/useSync';
import {useInitialRequest} from '../useInitialRequest';
import StepScreen from './StepScreen';

const PROJECT_CHOICES = chooseForAll(CONFIG_FIELDS, 'project');

const ApplyStep = ({link, lock}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLinkUp = useSelector(selectIsLinkUp);
  const readRequest = useInitialRequest(readDeviceConfig);
  const sync = useSync(link, lock);
  const {projectData, device} = sync.link;
  const {deviceConfig} = sync.lock;

  const continueButton = {
    label: t('actions.continue'),
    isDisabled: !readRequest.hasSucceeded,
    onPress: () => dispatch(openTestStep()),
  };

  if (!readRequest.hasSucceeded) {
    return (
      <StepScreen primaryButton={continueButton}>
        <ReadState request={readRequest} />
      </StepScreen>
    );
  }

  if (device.syncState === 'synced') {
    const outcome = sync.applied ? 'written' : 'matches';
    return (
      <StepScreen primaryButton={continueButton} scrollRef={sync.scrollRef}>
        <Card>
          <Hero
            icon="check-circle"
            tone="ok"
            title={t(`wizard.apply.${outcome}.title`)}
            message={t(`wizard.apply.${outcome}.message`)}
          />
        </Card>
        <ConfigSection
          title={t('compare.lockSettings')}
          config={deviceConfig}
        />
      </StepScreen>
    );
  }

  const plan = planSync(projectData, device.id, sync.lock, PROJECT_CHOICES);
  const changes = findDifferingFields(device, deviceConfig).map(field => ({
    field,
    oldValue: deviceConfig[field],
    newValue: device[field],
  }));

  return (
    <StepScreen
      scrollRef={sync.scrollRef}
      footerNote={<SyncHint plan={plan} />}
      primaryButton={{
        icon: 'upload',
        label: t('write.action'),
        isBusy: sync.isBusy,
        isDisabled: plan.problem !== null || !isLinkUp,
        onPress: () => sync.startSync(PROJECT_CHOICES),
      }}>
      <WriteFailure result={sync.failure} />
      <Introduction
        title={t('wizard.apply.title')}
        message={t('wizard.apply.message', {name: device.name})}
      />
      <ChangeList
        title={t('wizard.apply.changeCount', {count: changes.length})}
        changes={changes}
      />
      <TextButton
        icon="compare-arrows"
        label={t('wizard.apply.compare')}
        isDisabled={sync.isBusy}
        onPress={() => navigation.replace('Compare')}
      />
      <SyncDialogs sync={sync} />
    </StepScreen>
  );
};

export default ApplyStep;
