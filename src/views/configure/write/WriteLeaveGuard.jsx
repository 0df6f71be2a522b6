import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsWriting} from '../../../redux/deviceWrite/deviceWriteSlice';
import LeaveGuard from '../../components/LeaveGuard';

const WriteLeaveGuard = ({hasEdits}) => {
  const {t} = useTranslation();

  return useSelector(selectIsWriting) ? (
    <LeaveGuard
      isActive
      title={t('write.leaveWhileWriting.title')}
      message={t('write.leaveWhileWriting.message')}
      confirmLabel={t('write.leaveWhileWriting.confirm')}
    />
  ) : (
    <LeaveGuard isActive={hasEdits} message={t('write.unwritten')} />
  );
};

export default WriteLeaveGuard;
