import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import Notice from '../../components/Notice';
import WriteFailure from './WriteFailure';

/**
 * The latest WriteResult, below a form. A confirmation ends with the next edit.
 *
 * @param {'config'|'network'} props.target
 */
const WriteOutcome = ({
  ref,
  target,
  result,
  hasEdits,
  getNodeName,
  children,
}) => {
  const {t} = useTranslation();
  const isVerified = result?.status === 'verified';

  if (!result || (isVerified && hasEdits)) {
    return null;
  }

  return (
    <View ref={ref} style={styles.outcome}>
      {isVerified && (
        <Notice
          tone="ok"
          title={t('write.verified.title')}
          message={t(
            `write.verified.${result.isAcknowledged ? target : 'unacknowledged'}`,
          )}
        />
      )}
      <WriteFailure result={result} getNodeName={getNodeName} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: {gap: spacing.md},
});

export default WriteOutcome;
