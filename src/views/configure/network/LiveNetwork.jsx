import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import MasterStateChip from './MasterStateChip';
import NetworkDiagram from './NetworkDiagram';
import NodeAction from './NodeAction';
import NodeRow from './NodeRow';
import NodeStateChip from './NodeStateChip';

/**
 * A connected master's nodes with their live states and unwritten edits.
 * Other props go to NetworkDiagram.
 *
 * @param {Object[]} props.nodes From `applyNodeEdits`.
 * @param {Object} [props.unattachedAction] Shown above the unattached nodes.
 */
const LiveNetwork = ({
  master,
  nodes,
  isFresh,
  getName,
  unattachedAction,
  onAttach,
  onDetach,
  ...diagramProps
}) => {
  const {t} = useTranslation();
  const [nodeToDetach, setNodeToDetach] = useState(null);

  const describeEdit = ({isAttached, nodeAddress, deviceAddress}) => {
    if (deviceAddress === null) {
      return isAttached && t('network.pendingAttach');
    }
    if (!isAttached) {
      return t('network.pendingDetach');
    }
    return (
      nodeAddress !== deviceAddress &&
      t('network.pendingChange', {address: deviceAddress})
    );
  };

  const rows = nodes.map(node => {
    const name = getName(node.serial);
    const roleText = t(node.isAttached ? 'values.role.slave' : 'network.onBus');
    const editText = describeEdit(node);
    return {
      ...node,
      id: node.serial,
      name,
      subtitle: name === node.serial ? roleText : node.serial,
      details: (
        <>
          <NodeStateChip nodeState={isFresh ? node.nodeState : null} />
          {editText && (
            <AppText variant="secondary" tone="action">
              {editText}
            </AppText>
          )}
        </>
      ),
    };
  });
  const unattachedRows = rows.filter(row => !row.isAttached);

  // Undoing an unwritten attach removes no gate from the master's supervision.
  const handleDetachPress = row =>
    row.deviceAddress === null ? onDetach(row.serial) : setNodeToDetach(row);

  const handleDetachConfirm = () => {
    onDetach(nodeToDetach.serial);
    setNodeToDetach(null);
  };

  return (
    <>
      <NetworkDiagram
        {...diagramProps}
        master={{...master, details: <MasterStateChip />}}
        slaves={rows.filter(row => row.isAttached)}
        onDetach={handleDetachPress}
      />
      {rows.length === 0 && (
        <Notice
          tone="action"
          title={t('network.emptyBus.title')}
          message={t('network.emptyBus.message')}
        />
      )}
      {unattachedRows.length > 0 && (
        <>
          <SectionHeader
            title={t('network.notAttached')}
            action={unattachedAction}
          />
          <ListCard>
            {unattachedRows.map(({serial, name, subtitle, details}) => (
              <NodeRow
                key={serial}
                device={{name, role: 'standalone'}}
                subtitle={subtitle}
                controls={
                  <NodeAction
                    label={t('network.attach')}
                    accessibleLabel={t('network.attachDevice', {name})}
                    onPress={() => onAttach(serial)}
                  />
                }>
                {details}
              </NodeRow>
            ))}
          </ListCard>
        </>
      )}
      {nodeToDetach && (
        <ConfirmDialog
          isDestructive
          title={t('network.confirmDetach.title', {name: nodeToDetach.name})}
          message={t('network.confirmDetach.message')}
          confirmLabel={t('network.detach')}
          onConfirm={handleDetachConfirm}
          onCancel={() => setNodeToDetach(null)}
        />
      )}
    </>
  );
};

export default LiveNetwork;
