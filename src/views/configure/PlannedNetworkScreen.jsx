import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {hasEdits} from '../../domain/projectDraft';
import {findDevice} from '../../domain/projectEdits';
import {listMasters} from '../../domain/topology';
import {
  selectDraft,
  selectDraftTopologyErrors,
} from '../../redux/projects/draftSlice';
import {editDraft, saveDraft} from '../../redux/projects/draftThunks';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import ErrorDialog from '../components/ErrorDialog';
import FooterHint from '../components/FooterHint';
import Hero from '../components/Hero';
import LeaveGuard from '../components/LeaveGuard';
import Screen from '../components/Screen';
import {useScrollTargets} from '../hooks/useScrollTargets';
import NetworkPicker from './network/NetworkPicker';
import PlannedNetwork from './network/PlannedNetwork';
import StandaloneDevices from './network/StandaloneDevices';
import {useCloseScreen} from './useCloseScreen';

// A project can hold 30 full networks: too long to scroll and slow to render.
const MAX_STACKED_NETWORK_COUNT = 3;

const PlannedNetworkScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const errors = useSelector(selectDraftTopologyErrors);
  const {scrollRef, createTargetRef, scrollToTarget} = useScrollTargets();
  const {isClosing, closeScreen} = useCloseScreen();
  const [draftOnEntry] = useState(draft);
  const [selectedMasterId, setSelectedMasterId] = useState(null);
  const [saveError, setSaveError] = useState(null);

  const {devices, project} = draft;
  const masters = listMasters(devices);
  const hasPicker = masters.length > MAX_STACKED_NETWORK_COUNT;
  const selectedMaster =
    masters.find(({id}) => id === selectedMasterId) ?? masters[0];
  const invalidIds = Object.keys(errors);
  const screenProps = {title: t('network.title'), subtitle: project.name};

  const handleSave = async () => {
    if (invalidIds.length > 0) {
      const {id, masterId} = findDevice(draft, invalidIds[0]);
      setSelectedMasterId(masterId ?? id);
      scrollToTarget(id);
      return;
    }
    const {status, error} = await dispatch(saveDraft());
    if (status === 'rejected') {
      setSaveError(error);
    } else {
      closeScreen();
    }
  };

  if (devices.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="account-tree"
          title={t('network.noDevices.title')}
          message={t('network.noDevices.message')}>
          <Button
            icon="add"
            label={t('network.addDevice')}
            onPress={() => navigation.replace('PlannedConfigure')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      scrollRef={scrollRef}
      footer={
        <>
          {invalidIds.length > 0 && (
            <FooterHint
              icon="error"
              tone="fault"
              text={t('network.errorCount', {count: invalidIds.length})}
            />
          )}
          <Button
            label={t('actions.save')}
            isBusy={isClosing}
            onPress={handleSave}
          />
        </>
      }>
      {masters.length === 0 && (
        <Card>
          <Hero
            icon="account-tree"
            title={t('network.noNetwork.title')}
            message={t('network.noNetwork.message')}
          />
        </Card>
      )}
      {hasPicker && (
        <NetworkPicker
          devices={devices}
          masters={masters}
          selectedMaster={selectedMaster}
          onSelect={setSelectedMasterId}
        />
      )}
      {(hasPicker ? [selectedMaster] : masters).map(master => (
        <PlannedNetwork
          key={master.id}
          master={master}
          devices={devices}
          errors={errors}
          createTargetRef={createTargetRef}
          onMasterChange={setSelectedMasterId}
        />
      ))}
      <StandaloneDevices
        devices={devices}
        onNetworkEdit={setSelectedMasterId}
      />
      <LeaveGuard
        isActive={!isClosing && hasEdits(draftOnEntry, draft)}
        onLeave={() => dispatch(editDraft(() => draftOnEntry))}
      />
      {saveError && (
        <ErrorDialog error={saveError} onClose={() => setSaveError(null)} />
      )}
    </Screen>
  );
};

export default PlannedNetworkScreen;
