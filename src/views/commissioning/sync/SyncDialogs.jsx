import DemoteMasterDialog from '../../configure/DemoteMasterDialog';
import CriticalChangeDialog from '../../configure/write/CriticalChangeDialog';
import WriteLeaveGuard from '../../configure/write/WriteLeaveGuard';
import MasterDialog from '../linking/MasterDialog';

/** @param {Object} props.sync From `useSync`. */
const SyncDialogs = ({sync}) => {
  const {link, lock, pendingSync, confirmSync, cancelSync} = sync;
  const confirmation = pendingSync?.confirmations[0];

  return (
    <>
      {confirmation === 'demoteMaster' && (
        <DemoteMasterDialog
          masterName={link.device.name}
          slaveCount={pendingSync.plan.detachedSlaveCount}
          onConfirm={confirmSync}
          onCancel={cancelSync}
        />
      )}
      {confirmation === 'master' && (
        <MasterDialog
          devices={link.projectData.devices}
          deviceId={link.device.id}
          nodeAddress={pendingSync.plan.config.nodeAddress}
          onChoose={master => confirmSync({master})}
          onClose={cancelSync}
        />
      )}
      {confirmation === 'criticalChange' && (
        <CriticalChangeDialog
          currentConfig={lock.deviceConfig}
          nextConfig={pendingSync.plan.config}
          onConfirm={confirmSync}
          onCancel={cancelSync}
        />
      )}
      <WriteLeaveGuard hasEdits={false} />
    </>
  );
};

export default SyncDialogs;
