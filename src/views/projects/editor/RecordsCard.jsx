import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';

const RecordsCard = ({recordCount, onPress}) => {
  const {t} = useTranslation();

  return (
    <Card isFlush>
      <ListRow
        leading={<IconCircle icon="assignment-turned-in" />}
        title={t('projects.editor.records')}
        subtitle={
          recordCount > 0
            ? t('projects.recordCount', {count: recordCount})
            : t('projects.editor.noRecords')
        }
        trailing={<Icon name="chevron-right" />}
        onPress={onPress}
      />
    </Card>
  );
};

export default RecordsCard;
