import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createConfigFormSchema,
  findDifferingFields,
} from '../../../domain/deviceConfig';
import {findCriticalChanges} from '../../../domain/writeRules';
import {writeDeviceConfig} from '../../../redux/deviceWrite/deviceWriteThunks';
import DeviceScreen from '../../connection/DeviceScreen';
import CriticalChangeDialog from '../write/CriticalChangeDialog';
import UnsyncedNotice from '../write/UnsyncedNotice';
import WriteButton from '../write/WriteButton';
import WriteLeaveGuard from '../write/WriteLeaveGuard';
import WriteOutcome from '../write/WriteOutcome';
import {useDeviceWrite, WRITE_RESULT_KEY} from '../write/useDeviceWrite';
import ConfigForm from './ConfigForm';
import RereadButton from './RereadButton';
import {useConfigForm} from './useConfigForm';
import {useDeviceValues} from './useDeviceValues';

/** Online Configure for one lock. `deviceConfig` is its latest read. */
const DeviceConfigEditor = ({deviceInfo, deviceConfig}) => {
  const {t} = useTranslation();
  const form = useConfigForm({
    createSchema: createConfigFormSchema,
    voltageRange: deviceInfo,
    defaultValues: deviceConfig,
  });
  const {result, runWrite} = useDeviceWrite(form.scrollToTarget);
  const [isConfirming, setIsConfirming] = useState(false);
  const [configBeforeWrite, setConfigBeforeWrite] = useState(null);

  const hasEdits = findDifferingFields(deviceConfig, form.values).length > 0;
  const isResultOutdated =
    result?.status === 'verified' &&
    findDifferingFields(result.readBack, form.values).length > 0;
  const lacksReadBack = result?.status === 'failed' && !result.readBack;
  // Each read yields a new object, so the same one means no read since the write.
  const knownConfig =
    lacksReadBack && deviceConfig === configBeforeWrite ? null : deviceConfig;
  const reread =
    lacksReadBack && knownConfig
      ? {isApplied: findDifferingFields(result.sent, knownConfig).length === 0}
      : null;

  // From Write until it is verified or refused, the form keeps what was sent.
  const keepsSentValues = result
    ? result.status === 'failed'
    : configBeforeWrite !== null;
  useDeviceValues(form, deviceConfig, !keepsSentValues);

  const writeConfig = config => {
    setConfigBeforeWrite(deviceConfig);
    // Shows the trimmed name that is sent, which the read-back is compared with.
    form.changeFields({name: config.name});
    runWrite(writeDeviceConfig(config));
  };

  const handleValidConfig = config =>
    findCriticalChanges(deviceConfig, config).length > 0
      ? setIsConfirming(true)
      : writeConfig(config);

  // Submits again, because a read can change the form while the dialog is open.
  const handleConfirm = () => {
    setIsConfirming(false);
    form.submitForm(writeConfig);
  };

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
        isOutdated={isResultOutdated}
        reread={reread}>
        {lacksReadBack && !reread && <RereadButton />}
      </WriteOutcome>
      <WriteLeaveGuard hasEdits={hasEdits} />
      {isConfirming && (
        <CriticalChangeDialog
          currentConfig={deviceConfig}
          nextConfig={form.values}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DeviceScreen>
  );
};

export default DeviceConfigEditor;
