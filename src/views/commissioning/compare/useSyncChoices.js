import {useState} from 'react';

/**
 * The user's SyncChoices. A choice applies to the two values that were on
 * screen, and lapses when either of them changes.
 */
export const useSyncChoices = (device, deviceConfig) => {
  const [entriesByField, setEntriesByField] = useState({});

  const getValuePair = field =>
    JSON.stringify([device[field], deviceConfig[field]]);

  const choices = Object.fromEntries(
    Object.entries(entriesByField)
      .filter(([field, {valuePair}]) => valuePair === getValuePair(field))
      .map(([field, {source}]) => [field, source]),
  );

  const choose = (fields, source) =>
    setEntriesByField(previous => ({
      ...previous,
      ...Object.fromEntries(
        fields.map(field => [field, {source, valuePair: getValuePair(field)}]),
      ),
    }));

  return {choices, choose};
};
