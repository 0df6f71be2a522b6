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
 * @param {{isApplied: boolean}|null} props.reread What a later read showed of
 *   a write whose own read-back failed.
 */
const WriteOutcome = ({
  ref,
  target,
  result,
  isOutdated,
  reread,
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
      {reread ? (
        <Notice
          tone={reread.isApplied ? 'action' : 'fault'}
          title={t('write.reread.title')}
          message={t(
            `write.reread.${target}.${reread.isApplied ? 'matches' : 'differs'}`,
          )}
        />
      ) : (
        <WriteFailure result={result} getNodeName={getNodeName} />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: {gap: spacing.md},
});

export default WriteOutcome;
