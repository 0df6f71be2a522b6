import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {findDifferingFields} from '../../../domain/deviceConfig';
import {readDeviceConfig} from '../../../redux/deviceWrite/deviceReadThunks';
import {selectIsLinkUp} from '../../../redux/connection/connectionSlice';
import WriteFailure from '../../configure/write/WriteFailure';
import DeviceScreen from '../../connection/DeviceScreen';
import LinkCard from '../linking/LinkCard';
import ReadState from '../sync/ReadState';
import SyncDialogs from '../sync/SyncDialogs';
import {useSync} from '../sync/useSync';
import {useInitialRequest} from '../useInitialRequest';
import ApplyFooter from './ApplyFooter';
import DifferenceList from './DifferenceList';
import DoneFooter from './DoneFooter';
import NoDifferences from './NoDifferences';
import SyncConfirmation from './SyncConfirmation';
import {useSyncChoices} from './useSyncChoices';

const Comparison = ({link, lock, onChangeLink}) => {
  const {t} = useTranslation();
  const isLinkUp = useSelector(selectIsLinkUp);
  const readRequest = useInitialRequest(readDeviceConfig);
  const sync = useSync(link, lock);
  const {device} = sync.link;
  const {deviceConfig} = sync.lock;
  const {choices, choose} = useSyncChoices(device, deviceConfig);
  const fields = findDifferingFields(device, deviceConfig);
  const isMatch = fields.length === 0 && !sync.failure && !sync.applied;
  const screenProps = {
    title: t('compare.title'),
    subtitle: `${link.projectData.project.name} · ${link.device.name}`,
    scrollRef: sync.scrollRef,
  };

  // Without a link the choices stay, but a match can no longer be claimed.
  if (!readRequest.hasSucceeded || (isMatch && !isLinkUp)) {
    return (
      <DeviceScreen {...screenProps}>
        <ReadState request={readRequest} />
      </DeviceScreen>
    );
  }
  if (sync.applied) {
    return (
      <DeviceScreen {...screenProps} footer={<DoneFooter link={link} />}>
        <SyncConfirmation
          applied={sync.applied}
          projectId={link.projectData.project.id}
        />
      </DeviceScreen>
    );
  }
  return (
    <DeviceScreen
      {...screenProps}
      footer={
        fields.length > 0 ? (
          <ApplyFooter sync={sync} fields={fields} choices={choices} />
        ) : (
          <DoneFooter link={link} />
        )
      }>
      <WriteFailure result={sync.failure} />
      {fields.length > 0 && (
        <DifferenceList
          fields={fields}
          device={device}
          deviceConfig={deviceConfig}
          choices={choices}
          onChoose={sync.isBusy ? () => {} : choose}
        />
      )}
      {isMatch && <NoDifferences config={deviceConfig} />}
      {!sync.isBusy && <LinkCard link={link} onChangeLink={onChangeLink} />}
      <SyncDialogs sync={sync} />
    </DeviceScreen>
  );
};

export default Comparison;
