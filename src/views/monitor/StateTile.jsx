import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  selectLiveValue,
  selectStuckOutputCause,
} from '../../redux/diagnostics/monitorSelectors';
import Tile from './Tile';
import {SEVERITY_APPEARANCE, STATE_APPEARANCE} from './stateAppearance';

/** @param {keyof STATE_APPEARANCE} props.field */
const StateTile = ({field}) => {
  const {t} = useTranslation();
  const value = useSelector(state => selectLiveValue(state, field));
  const isStuck = useSelector(
    state => field === 'safetyOutput' && selectStuckOutputCause(state) !== null,
  );

  const createReading = () => ({
    ...(isStuck ? SEVERITY_APPEARANCE.error : STATE_APPEARANCE[field][value]),
    value: t(`values.${field}.${value}`),
  });

  return (
    <Tile
      label={t(`fields.${field}`)}
      shortLabel={t(`monitor.tiles.${field}`)}
      reading={value === null ? null : createReading()}
    />
  );
};

export default StateTile;
