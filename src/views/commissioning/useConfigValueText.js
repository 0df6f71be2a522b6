import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';

/** Like `formatConfigValue`, and a lock mode comes with its consequence. */
export const useConfigValueText = () => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();

  return (field, value) =>
    field === 'lockMode'
      ? `${formatConfigValue(field, value)} (${t(`values.lockModeConsequence.${value}`)})`
      : formatConfigValue(field, value);
};
