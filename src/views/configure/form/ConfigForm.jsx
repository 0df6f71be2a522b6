import DeviceSection from './DeviceSection';
import LockingSection from './LockingSection';
import VoltageSection from './VoltageSection';

/**
 * The nine Configure fields. Other props go to DeviceSection.
 *
 * @param {Object} props.form From `useConfigForm`.
 */
const ConfigForm = ({form, ...deviceSectionProps}) => (
  <>
    <DeviceSection form={form} {...deviceSectionProps} />
    <LockingSection form={form} />
    <VoltageSection form={form} />
  </>
);

export default ConfigForm;
