import {useTranslation} from 'react-i18next';

import {ROLES} from '../../../domain/enums';
import {LIMITS} from '../../../domain/limits';
import {parseInteger} from '../../../domain/numberEntry';
import Field from '../../components/Field';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import FormField from './FormField';
import FormSection from './FormSection';
import StepperField from './StepperField';

const ADDRESS_RANGE = {
  min: LIMITS.minNodeAddress,
  max: LIMITS.maxNodeAddress,
  step: 1,
};

/**
 * Name, role and address, with slots for the fields of a planned device.
 *
 * @param {(role: string) => Object} props.getRoleFields The address, and the
 *   master of a planned device, that a newly chosen role starts with.
 */
const DeviceSection = ({
  form,
  isNew,
  getRoleFields,
  modelField,
  masterField,
}) => {
  const {t} = useTranslation();
  const {role, nodeAddress} = form.values;

  const handleRoleChange = nextRole => {
    if (nextRole !== role) {
      form.changeFields({role: nextRole, ...getRoleFields(nextRole)});
    }
  };

  return (
    <FormSection title={t('configure.sections.device')}>
      <FormField form={form} field="name">
        {({onChange, ...fieldProps}) => (
          <TextField
            autoFocus={isNew}
            autoCapitalize="sentences"
            autoCorrect={false}
            onChangeText={onChange}
            {...fieldProps}
          />
        )}
      </FormField>
      {modelField}
      <FormField form={form} field="role">
        {({label}) => (
          <Field label={label} help={t(`configure.help.role.${role}`)}>
            <SegmentedControl
              label={label}
              options={ROLES.map(value => ({
                value,
                label: t(`values.role.${value}`),
              }))}
              value={role}
              onChange={handleRoleChange}
            />
          </Field>
        )}
      </FormField>
      {role === 'slave' && masterField}
      {(role !== 'standalone' || nodeAddress !== null) && (
        <FormField form={form} field="nodeAddress">
          {fieldProps => (
            <StepperField
              help={t(
                role === 'master'
                  ? 'configure.help.masterAddress'
                  : 'configure.help.nodeAddress',
              )}
              placeholder={role === 'master' ? t('values.none') : undefined}
              inputMode="numeric"
              range={ADDRESS_RANGE}
              parseText={parseInteger}
              {...fieldProps}
            />
          )}
        </FormField>
      )}
    </FormSection>
  );
};

export default DeviceSection;
