import {useEffect, useEffectEvent, useRef} from 'react';

import {findDifferingFields} from '../../../domain/deviceConfig';

/**
 * Copies each new read of the lock into the unedited fields of `form`. A write
 * sends every field, so a stale one would undo a change made on the lock.
 *
 * @param {boolean} isEnabled A read that arrives while this is false is skipped.
 */
export const useDeviceValues = (form, deviceConfig, isEnabled) => {
  const previousConfig = useRef(deviceConfig);

  const copyChangedValues = useEffectEvent(config => {
    const editedFields = findDifferingFields(
      previousConfig.current,
      form.values,
    );
    const staleFields = findDifferingFields(config, form.values).filter(
      field => !editedFields.includes(field),
    );
    previousConfig.current = config;
    if (isEnabled && staleFields.length > 0) {
      form.changeFields(
        Object.fromEntries(staleFields.map(field => [field, config[field]])),
      );
    }
  });

  useEffect(() => copyChangedValues(deviceConfig), [deviceConfig]);
};
