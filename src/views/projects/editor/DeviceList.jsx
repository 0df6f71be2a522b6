import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {moveDevice} from '../../../domain/projectEdits';
import {listMasters} from '../../../domain/topology';
import {
  selectDraftDeviceStatuses,
  selectDraftTopologyErrors,
} from '../../../redux/projects/draftSlice';
import {editDraft} from '../../../redux/projects/draftThunks';
import AppText from '../../components/AppText';
import CardSegment from '../../components/CardSegment';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import SectionHeader from '../../components/SectionHeader';
import AddDeviceRow from './AddDeviceRow';
import DeviceMenuDialogs from './DeviceMenuDialogs';
import DeviceRow from './DeviceRow';
import ReorderButtons from './ReorderButtons';

// A longer list gets a search field, and what follows the list moves above it.
const MAX_SHORT_LIST_LENGTH = 20;

const filterDevices = (devices, query) => {
  const needle = query.trim().toLowerCase();
  return devices.filter(({name, serial}) =>
    `${name} ${serial ?? ''}`.toLowerCase().includes(needle),
  );
};

/** The draft's devices. `header` and `footer` scroll with them. */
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
    <CardSegment
      isFirst={!isLong && index === 0}
      isLast={isLong && index === shownDevices.length - 1}>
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

  const addRow = (
    <CardSegment isFirst={isLong} isLast={!isLong}>
      <AddDeviceRow deviceCount={devices.length} onPress={onAdd} />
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
          <>
            <View style={styles.header}>
              {header}
              {isLong && footer}
              <SectionHeader
                title={t('projects.editor.devices')}
                action={devices.length > 1 ? reorderAction : undefined}
              />
              {isSearchShown && (
                <Input
                  label={t('projects.editor.search')}
                  placeholder={t('projects.editor.search')}
                  value={query}
                  autoCapitalize="none"
                  autoCorrect={false}
                  returnKeyType="search"
                  onChangeText={setQuery}
                />
              )}
            </View>
            {isLong && addRow}
          </>
        }
        ListEmptyComponent={
          <CardSegment isFirst={!isLong} isLast={isLong}>
            <AppText tone="neutral" style={styles.emptyText}>
              {t(`projects.editor.${isLong ? 'noMatches' : 'noDevices'}`)}
            </AppText>
          </CardSegment>
        }
        ListFooterComponent={
          isLong ? null : (
            <>
              {addRow}
              <View style={styles.footer}>{footer}</View>
            </>
          )
        }
        // Anchoring to the first visible row would scroll the list when it moves.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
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
