import {useSelector} from 'react-redux';

import {listCurrentRecords} from '../../../domain/commissioningProgress';
import {deriveDeviceStatuses} from '../../../domain/deviceStatus';
import {selectKnownDevices} from '../../../redux/projects/knownDevicesSlice';
import {selectProject} from '../../../redux/projects/projectsSlice';

/** `records` is newest first, and empty for a project that is not saved yet. */
export const useProjectRecords = projectId => {
  const projectData = useSelector(state => selectProject(state, projectId));
  const knownDevices = useSelector(selectKnownDevices);

  if (!projectData) {
    return {records: [], currentRecords: new Set()};
  }
  return {
    projectName: projectData.project.name,
    records: [...projectData.commissioning].reverse(),
    currentRecords: new Set(
      listCurrentRecords(
        projectData,
        deriveDeviceStatuses(projectData, knownDevices),
      ),
    ),
  };
};
