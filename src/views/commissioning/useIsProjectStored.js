import {useSelector} from 'react-redux';

import {selectUnstoredProjects} from '../../redux/projects/projectsSlice';

/** False from a failed storage write until a retry succeeds. */
export const useIsProjectStored = projectId =>
  useSelector(state =>
    selectUnstoredProjects(state).every(
      ({project}) => project.id !== projectId,
    ),
  );
