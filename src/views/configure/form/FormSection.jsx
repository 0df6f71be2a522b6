import {StyleSheet} from 'react-native';

import {spacing} from '../../../assets/theme';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';

const FormSection = ({title, detail, children}) => (
  <>
    <SectionHeader title={title} detail={detail} />
    <Card style={styles.card}>{children}</Card>
  </>
);

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
});

export default FormSection;
