import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ShareReportButton from '../ShareReportButton';
import RecordCard from './RecordCard';
import {useProjectRecords} from './useProjectRecords';

const RecordsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const {projectName, records, currentRecords} = useProjectRecords(projectId);
  const titles = {title: t('records.title'), subtitle: projectName};

  if (records.length === 0) {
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

  return (
    <Screen
      {...titles}
      hasOwnList
      footer={<ShareReportButton projectId={projectId} />}>
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({item: record}) => (
          <View style={styles.item}>
            <RecordCard
              record={record}
              isCurrent={currentRecords.has(record)}
              onPress={() =>
                navigation.navigate('Record', {projectId, recordId: record.id})
              }
            />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.md},
  item: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});

export default RecordsScreen;
