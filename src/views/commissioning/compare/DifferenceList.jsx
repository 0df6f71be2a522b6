import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CONFIG_FIELDS} from '../../../domain/deviceConfig';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import RadioCard from '../../components/RadioCard';
import SectionHeader from '../../components/SectionHeader';
import TileGrid from '../../components/TileGrid';
import {useFormatters} from '../../hooks/useFormatters';
import LockModeNote from '../sync/LockModeNote';

// The German lock mode names do not fit two columns on a narrower phone.
const MIN_LOCK_MODE_GRID_WIDTH = 380;

const DifferenceList = ({fields, device, deviceConfig, choices, onChoose}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();
  const matchCount = CONFIG_FIELDS.length - fields.length;
  const configsBySource = {project: device, device: deviceConfig};

  const renderChoice = (field, source) => {
    const label = t(`compare.use.${source}`);
    const valueText = formatConfigValue(field, configsBySource[source][field]);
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
          <TileGrid
            minTwoColumnWidth={
              field === 'lockMode' ? MIN_LOCK_MODE_GRID_WIDTH : undefined
            }
            role="radiogroup"
            aria-label={t(`fields.${field}`)}>
            {Object.keys(configsBySource).map(source =>
              renderChoice(field, source),
            )}
          </TileGrid>
          {field === 'lockMode' && (
            <View>
              <LockModeNote lockMode={device.lockMode} />
              <LockModeNote lockMode={deviceConfig.lockMode} />
            </View>
          )}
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
