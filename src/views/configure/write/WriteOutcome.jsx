import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/theme';
import Notice from '../../components/Notice';
import WriteFailure from './WriteFailure';

/**
 * The latest WriteResult, below a form.
 *
 * @param {'config'|'network'} props.target
 * @param {boolean} props.isOutdated The form no longer shows what was verified.
 */
const WriteOutcome = ({
  ref,
  target,
  result,
  isOutdated,
  getNodeName,
  children,
}) => {
  const {t} = useTranslation();
  const isVerified = result?.status === 'verified';

  if (!result || isOutdated) {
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
