import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {projectChosen} from '../../../redux/commissioning/commissioningSlice';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import DeviceScreen from '../../connection/DeviceScreen';
import {useFormatters} from '../../hooks/useFormatters';
import Introduction from '../Introduction';

/** Asks which of the projects that hold the serial this connection works on. */
const ProjectChoice = ({title, links, onOther}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatRecentTime} = useFormatters();

  return (
    <DeviceScreen
      title={title}
      footer={
        <Button
          variant="tonal"
          label={t('linking.chooseOther')}
          onPress={onOther}
        />
      }>
      <Introduction
        title={t('linking.whichProject.title')}
        message={t('linking.whichProject.message')}
      />
      <ListCard>
        {links.map(({projectData: {project}, device}) => (
          <ListRow
            key={project.id}
            leading={<IconCircle icon="factory" />}
            title={project.name}
            subtitle={`${device.name} · ${formatRecentTime(project.updatedAt)}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() => dispatch(projectChosen(project.id))}
          />
        ))}
      </ListCard>
    </DeviceScreen>
  );
};

export default ProjectChoice;
