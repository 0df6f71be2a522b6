import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  createConfigSchema,
  findDifferingFields,
} from '../../../domain/deviceConfig';
import {findCriticalChanges} from '../../../domain/writeRules';
import {selectIsWriting} from '../../../redux/deviceWrite/deviceWriteSlice';
import {writeDeviceConfig} from '../../../redux/deviceWrite/deviceWriteThunks';
import DeviceScreen from '../../connection/DeviceScreen';
import CriticalChangeDialog from '../write/CriticalChangeDialog';
import UnsyncedNotice from '../write/UnsyncedNotice';
import WriteButton from '../write/WriteButton';
import WriteLeaveGuard from '../write/WriteLeaveGuard';
import WriteOutcome from '../write/WriteOutcome';
import {useDeviceWrite, WRITE_RESULT_KEY} from '../write/useDeviceWrite';
import ConfigForm from './ConfigForm';
import ConfigRereadNotice from './ConfigRereadNotice';
import {useConfigForm} from './useConfigForm';

/** Online Configure for one lock. `deviceConfig` is its latest read. */
const DeviceConfigEditor = ({deviceInfo, deviceConfig}) => {
  const {t} = useTranslation();
  const isWriting = useSelector(selectIsWriting);
  const form = useConfigForm({
    createSchema: createConfigSchema,
    voltageRange: deviceInfo,
    defaultValues: deviceConfig,
  });
  const {result, runWrite} = useDeviceWrite(form.scrollToTarget);
  const [configToConfirm, setConfigToConfirm] = useState(null);
  const [configBeforeWrite, setConfigBeforeWrite] = useState(null);

  const hasEdits = findDifferingFields(deviceConfig, form.values).length > 0;
  const lacksReadBack = result?.status === 'failed' && !result.readBack;
  // Each read yields a new object, so the same one means no read since the write.
  const knownConfig =
    lacksReadBack && deviceConfig === configBeforeWrite ? null : deviceConfig;

  // After a failed write the form keeps what was sent, not what the lock stored.
  const followDevice = useEffectEvent(config => {
    if (!form.isDirty && !isWriting && result?.status !== 'failed') {
      form.resetForm(config);
    }
  });
  useEffect(() => followDevice(deviceConfig), [deviceConfig]);

  const writeConfig = config => {
    setConfigToConfirm(null);
    setConfigBeforeWrite(deviceConfig);
    // Shows the trimmed name that is sent, which the read-back is compared with.
    form.changeFields({name: config.name});
    runWrite(writeDeviceConfig(config));
  };

  const handleValidConfig = config =>
    findCriticalChanges(deviceConfig, config).length > 0
      ? setConfigToConfirm(config)
      : writeConfig(config);

  const getRoleFields = role => ({
    nodeAddress: role === deviceConfig.role ? deviceConfig.nodeAddress : null,
  });

  return (
    <DeviceScreen
      title={t('configure.title')}
      scrollRef={form.scrollRef}
      footer={
        <WriteButton onPress={() => form.submitForm(handleValidConfig)} />
      }>
      <UnsyncedNotice target="config" />
      <ConfigForm
        form={{...form, deviceConfig: knownConfig}}
        getRoleFields={getRoleFields}
      />
      <WriteOutcome
        ref={form.createTargetRef(WRITE_RESULT_KEY)}
        target="config"
        result={result}
        hasEdits={hasEdits}>
        {lacksReadBack && (
          <ConfigRereadNotice sent={result.sent} deviceConfig={knownConfig} />
        )}
      </WriteOutcome>
      <WriteLeaveGuard hasEdits={hasEdits} />
      {configToConfirm && (
        <CriticalChangeDialog
          currentConfig={deviceConfig}
          nextConfig={configToConfirm}
          onConfirm={() => writeConfig(configToConfirm)}
          onCancel={() => setConfigToConfirm(null)}
        />
      )}
    </DeviceScreen>
  );
};

export default DeviceConfigEditor;
