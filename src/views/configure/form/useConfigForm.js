import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getValidationParams} from '../../../domain/limits';
import {useScrollTargets} from '../../hooks/useScrollTargets';

const FIELDS_IN_SCREEN_ORDER = [
  'name',
  'model',
  'role',
  'masterId',
  'nodeAddress',
  'lockMode',
  'releaseDelayMs',
  'inputType',
  'autoRelock',
  'underVoltageV',
  'overVoltageV',
];

/**
 * The state of the Configure form, which ConfigForm draws.
 *
 * @param {Object} options
 * @param {(voltageRange: Object) => import('zod').ZodType} options.createSchema
 * @param {import('../../../domain/limits').VoltageRange} options.voltageRange
 * @param {Object} options.defaultValues
 * @param {(values: Object) => import('../../../domain/topology').TopologyError|null} [options.findConflict]
 */
export const useConfigForm = ({
  createSchema,
  voltageRange,
  defaultValues,
  findConflict,
}) => {
  const {t} = useTranslation();
  const scrollTargets = useScrollTargets();
  const resolver = useMemo(
    () => zodResolver(createSchema(voltageRange)),
    [createSchema, voltageRange],
  );
  const {control, formState, handleSubmit, setValue, trigger} = useForm({
    resolver,
    defaultValues,
  });
  const {dirtyFields, errors, isDirty, isSubmitted, isSubmitting} = formState;
  const values = useWatch({control});
  const conflict = findConflict?.(values) ?? null;

  const changeFields = changes => {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field, value, {shouldDirty: true});
    }
    // Rules span fields, so a change can add or remove the error of another one.
    trigger();
  };

  const getErrorText = field => {
    const params = getValidationParams(voltageRange);
    // A new device starts without a name, which is no error until it is saved.
    const isUntouchedName =
      field === 'name' && !dirtyFields.name && !isSubmitted;
    if (errors[field] && !isUntouchedName) {
      return t(errors[field].message, params);
    }
    return conflict?.field === field
      ? t(conflict.key, {...params, ...conflict.params})
      : undefined;
  };

  const scrollToFirstError = fieldErrors =>
    scrollTargets.scrollToTarget(
      FIELDS_IN_SCREEN_ORDER.find(
        field => fieldErrors[field] || conflict?.field === field,
      ),
    );

  /** Calls `onValid` with the parsed values, or scrolls to the first error. */
  const submitForm = onValid =>
    handleSubmit(
      validValues => (conflict ? scrollToFirstError({}) : onValid(validValues)),
      scrollToFirstError,
    )();

  return {
    ...scrollTargets,
    values,
    voltageRange,
    isDirty,
    isSubmitting,
    changeFields,
    getErrorText,
    submitForm,
  };
};
