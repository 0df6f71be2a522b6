import {useTranslation} from 'react-i18next';

import {CONFIG_FIELDS} from '../../../domain/deviceConfig';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import RadioCard from '../../components/RadioCard';
import SectionHeader from '../../components/SectionHeader';
import TileGrid from '../../components/TileGrid';
import {useConfigValueText} from '../useConfigValueText';

const DifferenceList = ({fields, device, deviceConfig, choices, onChoose}) => {
  const {t} = useTranslation();
  const getValueText = useConfigValueText();
  const matchCount = CONFIG_FIELDS.length - fields.length;
  const configsBySource = {project: device, device: deviceConfig};

  const renderChoice = (field, source) => {
    const label = t(`compare.use.${source}`);
    const valueText = getValueText(field, configsBySource[source][field]);
    return (
      <RadioCard
        key={source}
        label={label}
        detail={valueText}
        detailVariant={field === 'lockMode' ? 'label' : 'bodyStrong'}
        accessibleLabel={`${t(`fields.${field}`)}, ${label}: ${valueText}`}
        isSelected={choices[field] === source}
        onPress={() => onChoose([field], source)}
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={t('compare.differenceCount', {count: fields.length})}
        action={
          fields.length > 1 && {
            label: t('compare.useProjectForAll'),
            onPress: () => onChoose(fields, 'project'),
          }
        }
      />
      {fields.map(field => (
        <Card key={field}>
          <AppText variant="bodyStrong">{t(`fields.${field}`)}</AppText>
          <TileGrid role="radiogroup" aria-label={t(`fields.${field}`)}>
            {Object.keys(configsBySource).map(source =>
              renderChoice(field, source),
            )}
          </TileGrid>
        </Card>
      ))}
      {matchCount > 0 && (
        <Card isFlush>
          <CheckRow
            state="passed"
            label={t('compare.matchCount', {count: matchCount})}
          />
        </Card>
      )}
    </>
  );
};

export default DifferenceList;
