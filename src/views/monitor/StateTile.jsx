import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLiveValue} from '../../redux/diagnostics/monitorSelectors';
import Tile from './Tile';
import {STATE_APPEARANCE} from './stateAppearance';

/** @param {keyof STATE_APPEARANCE} props.field */
const StateTile = ({field}) => {
  const {t} = useTranslation();
  const value = useSelector(state => selectLiveValue(state, field));

  const reading =
    value === null
      ? null
      : {
          ...STATE_APPEARANCE[field][value],
          value: t(`values.${field}.${value}`),
        };

  return (
    <Tile
      label={t(`fields.${field}`)}
      shortLabel={t(`monitor.tiles.${field}`)}
      reading={reading}
    />
  );
};

export default StateTile;
