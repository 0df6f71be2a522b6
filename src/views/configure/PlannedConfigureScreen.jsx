import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';

import {
  createPlannedConfigSchema,
  DEFAULT_CONFIG,
  getPlannedVoltageRange,
  pickConfig,
} from '../../domain/deviceConfig';
import {addDevice, findDevice, updateDevice} from '../../domain/projectEdits';
import {
  findDeviceConflict,
  findNextFreeAddress,
  getSlaveDefaults,
  listSlaves,
} from '../../domain/topology';
import {selectDraft} from '../../redux/projects/draftSlice';
import {editDraft, saveDraft} from '../../redux/projects/draftThunks';
import Button from '../components/Button';
import LeaveGuard from '../components/LeaveGuard';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import DemoteMasterDialog from './DemoteMasterDialog';
import ConfigForm from './form/ConfigForm';
import FormField from './form/FormField';
import MasterField from './form/MasterField';
import SaveBlockedDialog from './form/SaveBlockedDialog';
import {useConfigForm} from './form/useConfigForm';
import {useCloseScreen} from './useCloseScreen';

const createNewDevice = () => ({
  ...DEFAULT_CONFIG,
  id: uuid.v4(),
  model: null,
  masterId: null,
});

/** Edits the draft's device `deviceId`, or adds one if the route has none. */
const PlannedConfigureScreen = ({route}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const {isClosing, closeScreen} = useCloseScreen();
  const deviceId = route.params?.deviceId;
  const [device] = useState(() =>
    deviceId ? findDevice(draft, deviceId) : createNewDevice(),
  );
  const [valuesToConfirm, setValuesToConfirm] = useState(null);
  const [blockedSave, setBlockedSave] = useState(null);

  const otherDevices = draft.devices.filter(({id}) => id !== device.id);
  const slaveCount = listSlaves(otherDevices, device.id).length;
  const voltageRange = useMemo(() => getPlannedVoltageRange(device), [device]);

  const createEdit = values => projectData =>
    findDevice(projectData, device.id)
      ? updateDevice(projectData, device.id, values)
      : addDevice(projectData, {...values, id: device.id});

  const form = useConfigForm({
    createSchema: createPlannedConfigSchema,
    voltageRange,
    defaultValues: {
      ...pickConfig(device),
      model: device.model ?? '',
      masterId: device.masterId,
    },
    findConflict: values =>
      findDeviceConflict(createEdit(values)(draft).devices, device.id),
  });

  const getRoleFields = role => {
    if (role === device.role) {
      return {masterId: device.masterId, nodeAddress: device.nodeAddress};
    }
    return role === 'slave'
      ? getSlaveDefaults(otherDevices)
      : {masterId: null, nodeAddress: null};
  };

  const handleMasterChange = masterId =>
    form.changeFields({
      masterId,
      nodeAddress:
        masterId === device.masterId
          ? device.nodeAddress
          : findNextFreeAddress(otherDevices, masterId),
    });

  const saveValues = async values => {
    setValuesToConfirm(null);
    const {status, error} = await dispatch(saveDraft(createEdit(values)));
    if (status === 'rejected') {
      setBlockedSave({error, values});
    } else {
      closeScreen();
    }
  };

  const handleValidValues = values =>
    slaveCount > 0 && values.role !== 'master'
      ? setValuesToConfirm(values)
      : saveValues(values);

  const handleKeepInDraft = () => {
    dispatch(editDraft(createEdit(blockedSave.values)));
    setBlockedSave(null);
    closeScreen();
  };

  return (
    <Screen
      title={t(deviceId ? 'configure.title' : 'configure.newDeviceTitle')}
      subtitle={[draft.project.name, device.name].filter(Boolean).join(' · ')}
      scrollRef={form.scrollRef}
      footer={
        <Button
          label={t('actions.save')}
          isBusy={form.isSubmitting || isClosing}
          onPress={() => form.submitForm(handleValidValues)}
        />
      }>
      <ConfigForm
        form={form}
        isNew={!deviceId}
        getRoleFields={getRoleFields}
        modelField={
          <FormField form={form} field="model">
            {({value, error, onChange}) => (
              <TextField
                label={t('configure.optionalModel')}
                help={t('configure.help.model')}
                autoCapitalize="characters"
                autoCorrect={false}
                value={value}
                error={error}
                onChangeText={onChange}
              />
            )}
          </FormField>
        }
        masterField={
          <FormField form={form} field="masterId">
            {fieldProps => (
              <MasterField
                {...fieldProps}
                otherDevices={otherDevices}
                onChange={handleMasterChange}
              />
            )}
          </FormField>
        }
      />
      <LeaveGuard isActive={form.isDirty && !isClosing} />
      {valuesToConfirm && (
        <DemoteMasterDialog
          masterName={device.name}
          slaveCount={slaveCount}
          onConfirm={() => saveValues(valuesToConfirm)}
          onCancel={() => setValuesToConfirm(null)}
        />
      )}
      {blockedSave && (
        <SaveBlockedDialog
          error={blockedSave.error}
          onKeep={handleKeepInDraft}
          onCancel={() => setBlockedSave(null)}
        />
      )}
    </Screen>
  );
};

export default PlannedConfigureScreen;
