import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../assets/theme';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';

const UnreadableProjectCard = ({
  unreadableProject: {name, reason},
  onPress,
}) => {
  const {t} = useTranslation();

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        leading={<IconCircle icon="folder-off" tone="fault" />}
        title={name ?? t('projects.unreadable.unknownName')}
        subtitle={t(`projects.unreadable.reasons.${reason}`)}
        trailing={<Icon name="more-vert" />}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
});

export default UnreadableProjectCard;
