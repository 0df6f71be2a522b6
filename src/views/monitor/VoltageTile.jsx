import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getVoltageLevel} from '../../domain/voltageReading';
import {
  selectRoundedVoltage,
  selectVoltageLimits,
} from '../../redux/diagnostics/monitorSelectors';
import {useFormatters} from '../hooks/useFormatters';
import Tile from './Tile';
import {VOLTAGE_LEVEL_APPEARANCE} from './stateAppearance';

const VoltageTile = () => {
  const {t} = useTranslation();
  const {formatVoltage} = useFormatters();
  const voltageV = useSelector(selectRoundedVoltage);
  const limits = useSelector(selectVoltageLimits);

  const createReading = () => {
    const value = formatVoltage(voltageV, 3);
    const level = getVoltageLevel(voltageV, limits);
    if (level === 'normal') {
      return {value, icon: 'bolt', tone: 'ok'};
    }
    const badge = {
      ...VOLTAGE_LEVEL_APPEARANCE[level],
      label: t(`monitor.voltageLevel.${level}`),
    };
    return {value, icon: 'bolt', tone: 'warning', badge};
  };

  return (
    <Tile
      label={t('fields.voltageV')}
      reading={voltageV === null ? null : createReading()}
    />
  );
};

export default VoltageTile;
