import {useTranslation} from 'react-i18next';

import {shareHandoverReport} from '../../../redux/commissioning/reportThunks';
import {exportProject} from '../../../redux/projects/projectFileThunks';
import MenuDialog from '../../components/MenuDialog';

/** @param {(thunk: Function) => void} props.onShare Saves, then runs the thunk. */
const ShareMenu = ({projectId, hasEdits, onShare, onClose}) => {
  const {t} = useTranslation();

  return (
    <MenuDialog
      title={t('projects.share.title')}
      message={hasEdits ? t('projects.share.savesFirst') : undefined}
      items={[
        {
          icon: 'ios-share',
          label: t('projects.exportFile'),
          description: t('projects.share.fileDescription'),
          onPress: () => onShare(exportProject(projectId)),
        },
        {
          icon: 'description',
          label: t('projects.share.report'),
          description: t('projects.share.reportDescription'),
          onPress: () => onShare(shareHandoverReport(projectId)),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default ShareMenu;
