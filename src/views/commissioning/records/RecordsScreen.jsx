import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {listCurrentRecords} from '../../../domain/commissioningProgress';
import {deriveDeviceStatuses} from '../../../domain/deviceStatus';
import {selectKnownDevices} from '../../../redux/projects/knownDevicesSlice';
import {selectProject} from '../../../redux/projects/projectsSlice';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ShareReportButton from '../ShareReportButton';
import RecordCard from './RecordCard';
import RecordDialog from './RecordDialog';

const RecordsScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  // A project that has never been saved is not in the store.
  const projectData = useSelector(state => selectProject(state, projectId));
  const knownDevices = useSelector(selectKnownDevices);
  const [openRecord, setOpenRecord] = useState(null);
  const titles = {
    title: t('records.title'),
    subtitle: projectData?.project.name,
  };

  if (!projectData?.commissioning.length) {
    return (
      <Screen {...titles}>
        <EmptyState
          icon="assignment"
          title={t('records.empty.title')}
          message={t('records.empty.message')}
        />
      </Screen>
    );
  }

  const currentRecords = new Set(
    listCurrentRecords(
      projectData,
      deriveDeviceStatuses(projectData, knownDevices),
    ),
  );

  return (
    <Screen
      {...titles}
      hasOwnList
      footer={<ShareReportButton projectId={projectId} />}>
      <FlashList
        data={[...projectData.commissioning].reverse()}
        keyExtractor={record => record.id}
        renderItem={({item: record}) => (
          <View style={styles.item}>
            <RecordCard
              record={record}
              isCurrent={currentRecords.has(record)}
              onPress={() => setOpenRecord(record)}
            />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
      {openRecord && (
        <RecordDialog
          record={openRecord}
          isCurrent={currentRecords.has(openRecord)}
          onClose={() => setOpenRecord(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.md},
  item: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});

export default RecordsScreen;
