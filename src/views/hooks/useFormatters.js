import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {createFormatters} from '../../i18n/formatters';
import {selectDelayUnit} from '../../redux/settings/settingsSlice';

export const useFormatters = () => {
  const {t, i18n} = useTranslation();
  const delayUnit = useSelector(selectDelayUnit);

  return useMemo(
    () => createFormatters({t, language: i18n.language, delayUnit}),
    [t, i18n.language, delayUnit],
  );
};
