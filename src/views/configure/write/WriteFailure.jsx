import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../assets/theme';
import Chip from '../../components/Chip';
import ErrorNotice from '../../components/ErrorNotice';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import GateRefusal from './GateRefusal';

/**
 * Explains a `refused` or `failed` WriteResult and lists what the device holds
 * instead. It draws nothing for null or any other result.
 *
 * @param {(serial: string) => string} [props.getNodeName] For a node table.
 */
const WriteFailure = ({result, getNodeName}) => {
  const {t} = useTranslation();
  const {formatConfigValue} = useFormatters();

  if (!result?.error) {
    return null;
  }
  const {status, error, sent, readBack, differences} = result;
  if (error.code === 'gateNotSecured') {
    return <GateRefusal />;
  }

  const formatAddress = ({nodes}, serial) => {
    const address = nodes.find(node => node.serial === serial)?.nodeAddress;
    return address ? t('network.address', {address}) : t('network.notAttached');
  };
  const describeDifference = key =>
    sent.nodes
      ? {
          title: getNodeName(key),
          sentValue: formatAddress(sent, key),
          deviceValue: formatAddress(readBack, key),
        }
      : {
          title: t(`fields.${key}`),
          sentValue: formatConfigValue(key, sent[key]),
          deviceValue: formatConfigValue(key, readBack[key]),
        };

  return (
    <>
      <ErrorNotice error={error}>
        {status === 'failed' && (
          <Chip
            icon="sync-problem"
            tone="warning"
            label={t('projects.deviceStatus.unsynced')}
            style={styles.chip}
          />
        )}
      </ErrorNotice>
      {differences.length > 0 && (
        <ListCard>
          {differences
            .map(describeDifference)
            .map(({title, ...values}, index) => (
              <ListRow
                key={differences[index]}
                title={title}
                subtitle={t('write.difference', values)}
              />
            ))}
        </ListCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {marginTop: spacing.sm},
});

export default WriteFailure;
