import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {findDeviceBySerial} from '../../../domain/linking';
import {
  applyNodeEdits,
  chooseNodeAddress,
  createNodeTable,
  createPlannedAttachEdits,
  findDifferingSerials,
  findNodeErrors,
} from '../../../domain/nodeTable';
import {listSlaves} from '../../../domain/topology';
import {selectActiveLink} from '../../../redux/commissioning/commissioningSlice';
import {writeDeviceNodeTable} from '../../../redux/deviceWrite/deviceWriteThunks';
import AppText from '../../components/AppText';
import {useScrollTargets} from '../../hooks/useScrollTargets';
import DeviceScreen from '../../connection/DeviceScreen';
import UnsyncedNotice from '../write/UnsyncedNotice';
import WriteButton from '../write/WriteButton';
import WriteLeaveGuard from '../write/WriteLeaveGuard';
import WriteOutcome from '../write/WriteOutcome';
import {useDeviceWrite, WRITE_RESULT_KEY} from '../write/useDeviceWrite';
import LiveNetwork from './LiveNetwork';
import NodesUnavailable from './NodesUnavailable';
import PlanComparison from './PlanComparison';
import {useLiveNodes} from './useLiveNodes';

/** Online Network for one master. `master` is its Config. */
const NodeTableEditor = ({serial: masterSerial, master}) => {
  const {t} = useTranslation();
  const link = useSelector(selectActiveLink);
  const {nodes, isFresh, hasFailed, storeNodes} = useLiveNodes();
  const {scrollRef, createTargetRef, scrollToTarget} = useScrollTargets();
  const {result, runWrite} = useDeviceWrite(scrollToTarget);
  const [edits, setEdits] = useState({});

  if (!nodes) {
    return (
      <DeviceScreen title={t('network.title')} scrollRef={scrollRef}>
        <NodesUnavailable hasFailed={hasFailed} />
      </DeviceScreen>
    );
  }

  const plannedSlaves = link
    ? listSlaves(link.projectData.devices, link.device.id)
    : [];
  const getName = serial =>
    (link && findDeviceBySerial(link.projectData, serial)?.name) ?? serial;

  const table = createNodeTable(nodes, edits);
  const deviceTable = createNodeTable(nodes);
  const hasEdits = findDifferingSerials(table, deviceTable).length > 0;
  const isResultOutdated =
    result?.status === 'verified' &&
    findDifferingSerials(result.sent.nodes, table).length > 0;
  const lacksReadBack = result?.status === 'failed' && !result.readBack;
  const reread =
    lacksReadBack && isFresh && !hasFailed
      ? {
          isApplied:
            findDifferingSerials(result.sent.nodes, deviceTable).length === 0,
        }
      : null;
  const errors = findNodeErrors(master, table, getName);
  const invalidSerials = Object.keys(errors);

  const plannedEdits = createPlannedAttachEdits(nodes, table, plannedSlaves);
  const attachPlannedAction = Object.keys(plannedEdits).length > 1 && {
    label: t('network.attachAsPlanned'),
    onPress: () => setEdits(previous => ({...previous, ...plannedEdits})),
  };

  const editNode = (serial, isAttached, nodeAddress) =>
    setEdits(previous => ({...previous, [serial]: {isAttached, nodeAddress}}));

  const handleAttach = serial => {
    const preferredAddress = [...nodes, ...plannedSlaves].find(
      node => node.serial === serial && node.nodeAddress !== null,
    )?.nodeAddress;
    editNode(serial, true, chooseNodeAddress(master, table, preferredAddress));
  };

  const handleWrite = async () => {
    // The write replaces the whole table, so it must start from a current read.
    if (hasFailed) {
      return;
    }
    if (invalidSerials.length > 0) {
      scrollToTarget(invalidSerials[0]);
      return;
    }
    const {status, readBack} = await runWrite(
      writeDeviceNodeTable(table, nodes),
    );
    if (readBack) {
      storeNodes(readBack.nodes);
    }
    if (status === 'verified') {
      // An edit that was made during the write is still unwritten.
      setEdits(latest => (latest === edits ? {} : latest));
    }
  };

  const getErrorText = () => {
    if (hasFailed) {
      return t('network.readFailed.title');
    }
    if (table.length === 0) {
      return t('network.slaveRequired');
    }
    const count = invalidSerials.length;
    return count > 0 ? t('network.errorCount', {count}) : undefined;
  };

  return (
    <DeviceScreen
      title={t('network.title')}
      scrollRef={scrollRef}
      footer={<WriteButton errorText={getErrorText()} onPress={handleWrite} />}>
      <UnsyncedNotice target="network" />
      <LiveNetwork
        master={{...master, id: masterSerial}}
        nodes={applyNodeEdits(nodes, edits)}
        isFresh={isFresh}
        errors={errors}
        getName={getName}
        unattachedAction={attachPlannedAction}
        createTargetRef={createTargetRef}
        onAddressChange={(serial, address) => editNode(serial, true, address)}
        onAttach={handleAttach}
        onDetach={serial => editNode(serial, false, null)}
      />
      {link ? (
        <PlanComparison
          projectName={link.projectData.project.name}
          nodes={nodes}
          plannedSlaves={plannedSlaves}
          getName={getName}
        />
      ) : (
        <AppText variant="secondary" tone="neutral" isCentered>
          {t('network.plan.notLinked')}
        </AppText>
      )}
      <WriteOutcome
        ref={createTargetRef(WRITE_RESULT_KEY)}
        target="network"
        result={result}
        isOutdated={isResultOutdated}
        reread={reread}
        getNodeName={getName}
      />
      <WriteLeaveGuard hasEdits={hasEdits} />
    </DeviceScreen>
  );
};

export default NodeTableEditor;
