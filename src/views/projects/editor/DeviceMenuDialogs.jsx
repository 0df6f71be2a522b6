import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {LIMITS} from '../../../domain/limits';
import {deleteDevice, replaceDevice} from '../../../domain/projectEdits';
import {listSlaves} from '../../../domain/topology';
import {
  duplicateDraftDevice,
  editDraft,
} from '../../../redux/projects/draftThunks';
import {toastShown} from '../../../redux/toast/toastSlice';
import ConfirmDialog from '../../components/ConfirmDialog';
import MenuDialog from '../../components/MenuDialog';

/**
 * A device's menu, and the confirmations that it leads to.
 *
 * @param {{type: 'menu'|'replace'|'delete', device: Object}} props.dialog
 * @param {Function} props.onDialogChange Gets the next `dialog`, or null.
 */
const DeviceMenuDialogs = ({dialog, devices, onEdit, onDialogChange}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {type, device} = dialog;
  const {id, name, model, serial} = device;
  const closeDialog = () => onDialogChange(null);

  const confirmEdit = (applyEdit, toastKey) => {
    closeDialog();
    dispatch(editDraft(draft => applyEdit(draft, id)));
    dispatch(toastShown(toastKey, {name}));
  };

  if (type === 'replace') {
    return (
      <ConfirmDialog
        title={t('projects.device.replaceTitle', {name})}
        message={t('projects.device.replaceMessage', {serial})}
        confirmLabel={t('projects.device.replaceConfirm')}
        onConfirm={() => confirmEdit(replaceDevice, 'projects.device.replaced')}
        onCancel={closeDialog}
      />
    );
  }

  if (type === 'delete') {
    const slaveCount = listSlaves(devices, id).length;
    return (
      <ConfirmDialog
        isDestructive
        title={t('projects.delete.title', {name})}
        message={
          slaveCount > 0
            ? t('projects.device.deleteMasterMessage', {count: slaveCount})
            : t('projects.device.deleteMessage')
        }
        confirmLabel={t('actions.delete')}
        onConfirm={() => confirmEdit(deleteDevice, 'projects.device.deleted')}
        onCancel={closeDialog}
      />
    );
  }

  const isFull = devices.length >= LIMITS.maxDeviceCount;
  return (
    <MenuDialog
      title={name}
      message={[model, serial].filter(Boolean).join(' · ') || undefined}
      items={[
        {
          icon: 'tune',
          label: t('projects.device.edit'),
          onPress: () => onEdit(id),
        },
        {
          icon: 'content-copy',
          label: t('projects.device.duplicate'),
          description: isFull
            ? t('projects.editor.deviceLimit', LIMITS)
            : t('projects.device.duplicateDescription'),
          isDisabled: isFull,
          onPress: () => dispatch(duplicateDraftDevice(id)),
        },
        {
          icon: 'swap-horiz',
          label: t('projects.device.replace'),
          description: serial
            ? t('projects.device.replaceDescription')
            : t('projects.device.replaceUnavailable'),
          isDisabled: !serial,
          onPress: () => onDialogChange({type: 'replace', device}),
        },
        {
          icon: 'delete',
          label: t('projects.device.delete'),
          isDestructive: true,
          onPress: () => onDialogChange({type: 'delete', device}),
        },
      ]}
      onClose={closeDialog}
    />
  );
};

export default DeviceMenuDialogs;
