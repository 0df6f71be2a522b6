import {useSelector} from 'react-redux';

import {deriveNodeState} from '../../../domain/nodeTable';
import {selectLiveTelemetry} from '../../../redux/connection/telemetrySlice';
import NodeStateChip from './NodeStateChip';

const selectMasterState = state => deriveNodeState(selectLiveTelemetry(state));

/** The master is not in its own node table, so its state comes from telemetry. */
const MasterStateChip = () => (
  <NodeStateChip nodeState={useSelector(selectMasterState)} />
);

export default MasterStateChip;
