import {useTranslation} from 'react-i18next';

import {CONFIG_FIELDS} from '../../domain/deviceConfig';
import ListCard from '../components/ListCard';
import ValueRow from '../components/ValueRow';
import {useConfigValueText} from './useConfigValueText';

const ConfigCard = ({config}) => {
  const {t} = useTranslation();
  const getValueText = useConfigValueText();

  return (
    <ListCard>
      {CONFIG_FIELDS.map(field => (
        <ValueRow
          key={field}
          label={t(`fields.${field}`)}
          value={getValueText(field, config[field])}
        />
      ))}
    </ListCard>
  );
};

export default ConfigCard;
