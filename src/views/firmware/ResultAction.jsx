import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {isResultUnknown} from '../../domain/firmwareJob';
import {canRetryJob} from '../../domain/firmwareRules';
import {selectIsLinkUp} from '../../redux/connection/connectionSlice';
import {checkResult, repeatJob} from '../../redux/firmware/jobThunks';
import {choosePackage} from '../../redux/firmware/packageThunks';
import Button from '../components/Button';
import FooterHint from '../components/FooterHint';
import ConnectButton from './ConnectButton';

/** The main step that follows from a job's result. */
const ResultAction = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLinkUp = useSelector(selectIsLinkUp);

  if (job.phase === 'done') {
    return <Button label={t('actions.done')} onPress={navigation.goBack} />;
  }
  if (isResultUnknown(job)) {
    return isLinkUp ? (
      <Button
        icon="refresh"
        label={t('firmware.actions.checkResult')}
        onPress={() => dispatch(checkResult())}
      />
    ) : (
      <ConnectButton />
    );
  }
  return canRetryJob(job) ? (
    <>
      <FooterHint text={t('firmware.restartWarning')} />
      <Button
        icon="refresh"
        label={t('actions.retry')}
        onPress={() => dispatch(repeatJob(job))}
      />
    </>
  ) : (
    <Button
      icon="folder-open"
      label={t('firmware.actions.chooseAnother')}
      onPress={() => dispatch(choosePackage())}
    />
  );
};

export default ResultAction;
