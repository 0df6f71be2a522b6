import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {findMasterToCheck} from '../../../domain/commissioningProgress';
import {
  countSignedOff,
  deriveDeviceStatuses,
} from '../../../domain/deviceStatus';
import {findDevice} from '../../../domain/projectEdits';
import {selectNextDeviceId} from '../../../redux/commissioning/commissioningSlice';
import {selectKnownDevices} from '../../../redux/projects/knownDevicesSlice';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import SectionHeader from '../../components/SectionHeader';
import DeviceScreen from '../../connection/DeviceScreen';
import DeviceRow from '../../projects/editor/DeviceRow';
import ShareReportButton from '../ShareReportButton';
import {useIsProjectStored} from '../useIsProjectStored';

const DoneStep = ({link: {projectData, device}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {project, devices} = projectData;
  const statuses = deriveDeviceStatuses(
    projectData,
    useSelector(selectKnownDevices),
  );
  const nextDevice = findDevice(projectData, useSelector(selectNextDeviceId));
  const masterToCheck = findMasterToCheck(devices, statuses, device);
  const isStored = useIsProjectStored(project.id);
  const signedOffCount = countSignedOff(statuses);
  const progressText = t('projects.signedOffProgress', {
    signedOffCount,
    deviceCount: devices.length,
  });

  const heroProps = isStored
    ? {
        icon: 'verified',
        tone: 'ok',
        title: t('wizard.done.title', {name: device.name}),
      }
    : {
        icon: 'sd-card-alert',
        tone: 'warning',
        title: t('wizard.done.notStoredTitle'),
        message: t('wizard.done.notStoredMessage'),
      };

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('actions.done')}
        onPress={() => navigation.goBack()}
      />
      {nextDevice ? (
        <Button
          label={t('wizard.done.connectNext')}
          onPress={() => navigation.popTo('Scan')}
        />
      ) : (
        <ShareReportButton projectId={project.id} />
      )}
    </ButtonRow>
  );

  return (
    <DeviceScreen
      title={t('wizard.title')}
      subtitle={project.name}
      footer={footer}>
      <Card>
        <Hero {...heroProps} />
        <ProgressBar
          label={progressText}
          share={signedOffCount / devices.length}
        />
        <AppText variant="label" isCentered>
          {progressText}
        </AppText>
      </Card>
      {masterToCheck && (
        <Notice
          tone="action"
          title={t('wizard.done.network.title')}
          message={t('wizard.done.network.message', {name: masterToCheck.name})}
        />
      )}
      {nextDevice && (
        <>
          <SectionHeader
            title={t('wizard.done.nextDevice')}
            detail={nextDevice.serial}
          />
          <Card isFlush style={styles.nextDevice}>
            <DeviceRow device={nextDevice} status={statuses[nextDevice.id]} />
          </Card>
        </>
      )}
    </DeviceScreen>
  );
};

const styles = StyleSheet.create({
  nextDevice: {paddingRight: spacing.md},
});

export default DoneStep;
