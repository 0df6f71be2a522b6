import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {sizes, spacing} from '../../../assets/theme';
import {getValidationParams, LIMITS} from '../../../domain/limits';
import {parseInteger} from '../../../domain/numberEntry';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import {useIsCompact} from '../../hooks/useIsCompact';
import NumberInput from '../NumberInput';
import NodeRow from './NodeRow';

const MAX_ADDRESS_LENGTH = String(LIMITS.maxNodeAddress).length;
const ADDRESS_INPUT_WIDTH = 56;

/**
 * @typedef {Object} DiagramNode
 * @property {string} id
 * @property {string} name
 * @property {number|null} nodeAddress
 * @property {string} [subtitle] For a slave.
 * @property {ReactNode} [details] Further lines under the subtitle.
 */

/**
 * One master and its slaves on their bus, for a planned or a connected network.
 *
 * @param {DiagramNode} props.master
 * @param {DiagramNode[]} props.slaves
 * @param {Object<string, import('../../../domain/topology').TopologyError>} props.errors By id.
 * @param {(id: string) => Function} props.createTargetRef From `useScrollTargets`.
 */
const NetworkDiagram = ({
  master,
  masterControl,
  slaves,
  errors,
  createTargetRef,
  onAddressChange,
  onDetach,
}) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const inputWidth =
    (useIsCompact() ? sizes.touchTarget : ADDRESS_INPUT_WIDTH) * fontScale;

  const masterSubtitle =
    master.nodeAddress === null
      ? t('values.role.master')
      : t('network.masterWithAddress', {address: master.nodeAddress});

  const getRowProps = ({id}) => ({
    ref: createTargetRef(id),
    error:
      errors[id] &&
      t(errors[id].key, {...getValidationParams(), ...errors[id].params}),
  });

  const renderSlaveControls = slave => (
    <>
      <NumberInput
        label={t('network.addressOf', {name: slave.name})}
        inputMode="numeric"
        maxLength={MAX_ADDRESS_LENGTH}
        isInvalid={errors[slave.id]?.field === 'nodeAddress'}
        value={slave.nodeAddress}
        parseText={parseInteger}
        onChange={nodeAddress => onAddressChange(slave.id, nodeAddress)}
        style={[styles.address, {width: inputWidth}]}
      />
      <IconButton
        icon="link-off"
        label={t('network.detachDevice', {name: slave.name})}
        onPress={() => onDetach(slave)}
      />
    </>
  );

  return (
    <>
      <SectionHeader
        title={t('network.name', {name: master.name})}
        detail={t('network.slaveCount', {
          slaveCount: slaves.length,
          maxSlaveCount: LIMITS.maxSlaveCount,
        })}
      />
      <Card isFlush style={styles.card}>
        <NodeRow
          {...getRowProps(master)}
          device={{...master, role: 'master'}}
          subtitle={masterSubtitle}
          hasLineBelow={slaves.length > 0}
          controls={masterControl}>
          {master.details}
        </NodeRow>
        {slaves.map((slave, index) => (
          <NodeRow
            key={slave.id}
            {...getRowProps(slave)}
            device={{
              name: slave.name,
              role: 'slave',
              nodeAddress: Number.isNaN(slave.nodeAddress)
                ? null
                : slave.nodeAddress,
            }}
            subtitle={slave.subtitle}
            hasLineAbove
            hasLineBelow={index < slaves.length - 1}
            controls={renderSlaveControls(slave)}>
            {slave.details}
          </NodeRow>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  address: {paddingHorizontal: 0},
  card: {paddingTop: spacing.xs},
});

export default NetworkDiagram;
