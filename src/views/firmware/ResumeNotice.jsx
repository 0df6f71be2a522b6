import {useTranslation} from 'react-i18next';

import {computeProgress} from '../../domain/firmwareJob';
import Notice from '../components/Notice';

const ResumeNotice = ({resume, imageSize}) => {
  const {t} = useTranslation();
  const progress = computeProgress(resume.offset, imageSize);

  return resume.lostByteCount > 0 ? (
    <Notice
      icon="replay"
      title={t('firmware.resumed.lowerTitle', {progress})}
      message={t('firmware.resumed.lowerMessage')}
    />
  ) : (
    <Notice tone="ok" title={t('firmware.resumed.title', {progress})} />
  );
};

export default ResumeNotice;
