import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {hasModelMismatch, rankCandidates} from '../../../domain/linking';
import {selectNextDeviceId} from '../../../redux/commissioning/commissioningSlice';
import {
  addLockToProject,
  linkToPlannedDevice,
} from '../../../redux/commissioning/linkThunks';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import CandidateCard from './CandidateCard';
import MasterDialog from './MasterDialog';

/** @param {(thunk: Function) => void} props.onLink Runs a thunk of linkThunks.js. */
const PlannedDeviceList = ({projectData, lock, onLink}) => {
  const {t} = useTranslation();
  const nextDeviceId = useSelector(selectNextDeviceId);
  const [replacedDevice, setReplacedDevice] = useState(null);
  const [isAskingForMaster, setIsAskingForMaster] = useState(false);
  const {project, devices} = projectData;
  const {deviceInfo, deviceConfig} = lock;

  const linkedCandidates = devices
    .filter(device => device.serial !== null)
    .map(device => ({
      device,
      matchReason: device.serial === deviceInfo.serial ? 'sameSerial' : null,
      isModelMismatch: hasModelMismatch(device, deviceInfo),
    }));

  const linkTo = device => {
    setReplacedDevice(null);
    onLink(linkToPlannedDevice({projectId: project.id, deviceId: device.id}));
  };

  const handleSelect = ({device, isModelMismatch}) => {
    const hasOtherLock = ![null, deviceInfo.serial].includes(device.serial);
    if (hasOtherLock && !isModelMismatch) {
      setReplacedDevice(device);
    } else {
      linkTo(device);
    }
  };

  const addLock = master =>
    onLink(addLockToProject({projectId: project.id, master}));

  return (
    <>
      <CandidateCard
        candidates={rankCandidates(devices, lock, nextDeviceId)}
        devices={devices}
        onSelect={handleSelect}
      />
      <ListCard>
        <ListRow
          leading={<IconCircle icon="add" />}
          title={t('linking.addDevice')}
          titleTone="action"
          subtitle={t('linking.addDeviceDescription')}
          accessibleLabel={t('linking.addDevice')}
          onPress={() =>
            deviceConfig.role === 'slave'
              ? setIsAskingForMaster(true)
              : addLock(null)
          }
        />
      </ListCard>
      {linkedCandidates.length > 0 && (
        <SectionHeader
          title={t('linking.alreadyLinked')}
          detail={t('linking.replace.hint')}
        />
      )}
      <CandidateCard
        candidates={linkedCandidates}
        devices={devices}
        onSelect={handleSelect}
      />
      {replacedDevice && (
        <ConfirmDialog
          title={t('linking.replace.title', {name: replacedDevice.name})}
          message={t('linking.replace.message', {
            oldSerial: replacedDevice.serial,
            newSerial: deviceInfo.serial,
          })}
          confirmLabel={t('linking.replace.confirm')}
          onConfirm={() => linkTo(replacedDevice)}
          onCancel={() => setReplacedDevice(null)}
        />
      )}
      {isAskingForMaster && (
        <MasterDialog
          devices={devices}
          deviceId={null}
          nodeAddress={deviceConfig.nodeAddress}
          onChoose={addLock}
          onClose={() => setIsAskingForMaster(false)}
        />
      )}
    </>
  );
};

export default PlannedDeviceList;
