import DemoteMasterDialog from '../../configure/DemoteMasterDialog';
import CriticalChangeDialog from '../../configure/write/CriticalChangeDialog';
import WriteLeaveGuard from '../../configure/write/WriteLeaveGuard';
import MasterDialog from '../linking/MasterDialog';

/** @param {Object} props.sync From `useSync`. */
const SyncDialogs = ({sync}) => {
  const {link, lock, pendingSync, answerQuestion, cancelSync} = sync;
  const question = pendingSync?.questions[0];

  return (
    <>
      {question === 'demoteMaster' && (
        <DemoteMasterDialog
          masterName={link.device.name}
          slaveCount={pendingSync.plan.detachedSlaveCount}
          onConfirm={answerQuestion}
          onCancel={cancelSync}
        />
      )}
      {question === 'master' && (
        <MasterDialog
          devices={link.projectData.devices}
          deviceId={link.device.id}
          nodeAddress={pendingSync.plan.config.nodeAddress}
          onChoose={master => answerQuestion({master})}
          onClose={cancelSync}
        />
      )}
      {question === 'criticalChange' && (
        <CriticalChangeDialog
          currentConfig={lock.deviceConfig}
          nextConfig={pendingSync.plan.config}
          onConfirm={answerQuestion}
          onCancel={cancelSync}
        />
      )}
      <WriteLeaveGuard hasEdits={false} />
    </>
  );
};

export default SyncDialogs;
