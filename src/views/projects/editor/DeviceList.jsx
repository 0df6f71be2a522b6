import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {
  filterDevices,
  MAX_SHORT_LIST_LENGTH,
} from '../../../domain/deviceSearch';
import {moveDevice} from '../../../domain/projectEdits';
import {listMasters} from '../../../domain/topology';
import {
  selectDraftDeviceStatuses,
  selectDraftTopologyErrors,
} from '../../../redux/projects/draftSlice';
import {editDraft} from '../../../redux/projects/draftThunks';
import AppText from '../../components/AppText';
import CardSegment from '../../components/CardSegment';
import FormScrollView from '../../components/FormScrollView';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import DeviceSearchInput from '../DeviceSearchInput';
import AddDeviceRow from './AddDeviceRow';
import DeviceMenuDialogs from './DeviceMenuDialogs';
import DeviceRow from './DeviceRow';
import ReorderButtons from './ReorderButtons';

/**
 * The draft's devices. `header` and `footer` scroll with them; in a long
 * list the footer moves above the devices, where it can be found.
 */
const DeviceList = ({listRef, devices, onAdd, onEdit, header, footer}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const statuses = useSelector(selectDraftDeviceStatuses);
  const errors = useSelector(selectDraftTopologyErrors);
  const [dialog, setDialog] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const [query, setQuery] = useState('');

  const isLong = devices.length > MAX_SHORT_LIST_LENGTH;
  const isSearchShown = isLong && !isReordering;
  const shownDevices = isSearchShown ? filterDevices(devices, query) : devices;
  const masters = listMasters(devices);

  // A search would hide the new device.
  const handleAdd = () => {
    setQuery('');
    onAdd();
  };

  const renderControl = device =>
    isReordering ? (
      <ReorderButtons
        name={device.name}
        isFirst={device.sortIndex === 0}
        isLast={device.sortIndex === devices.length - 1}
        onMove={offset =>
          dispatch(editDraft(draft => moveDevice(draft, device.id, offset)))
        }
      />
    ) : (
      <IconButton
        icon="more-vert"
        label={t('projects.actionsFor', {name: device.name})}
        onPress={() => setDialog({type: 'menu', device})}
      />
    );

  const renderDevice = ({item: device, index}) => (
    <CardSegment isFirst={index === 0}>
      <DeviceRow
        device={device}
        masterName={
          masters.length > 1
            ? masters.find(({id}) => id === device.masterId)?.name
            : undefined
        }
        status={isReordering ? undefined : statuses[device.id]}
        error={errors[device.id]}
        control={renderControl(device)}
        onPress={isReordering ? undefined : () => onEdit(device.id)}
      />
    </CardSegment>
  );

  const reorderAction = {
    label: t(isReordering ? 'actions.done' : 'projects.editor.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <>
      <FlashList
        ref={listRef}
        data={shownDevices}
        keyExtractor={device => device.id}
        renderItem={renderDevice}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {isLong && footer}
            <SectionHeader
              title={t('projects.editor.devices')}
              action={devices.length > 1 ? reorderAction : undefined}
            />
            {isSearchShown && (
              <DeviceSearchInput query={query} onChange={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <CardSegment isFirst>
            <AppText tone="neutral" style={styles.emptyText}>
              {t(`projects.editor.${isLong ? 'noMatches' : 'noDevices'}`)}
            </AppText>
          </CardSegment>
        }
        ListFooterComponent={
          <>
            <CardSegment isLast>
              <AddDeviceRow deviceCount={devices.length} onPress={handleAdd} />
            </CardSegment>
            {!isLong && <View style={styles.footer}>{footer}</View>}
          </>
        }
        // Anchoring to the first visible row would scroll the list when it moves.
        maintainVisibleContentPosition={{disabled: true}}
        renderScrollComponent={FormScrollView}
        contentContainerStyle={styles.content}
      />
      {dialog && (
        <DeviceMenuDialogs
          dialog={dialog}
          devices={devices}
          onEdit={onEdit}
          onDialogChange={setDialog}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  emptyText: {padding: spacing.lg},
});

export default DeviceList;
