import {useLayoutEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectDraft} from '../../../redux/projects/draftSlice';
import {openDraft} from '../../../redux/projects/draftThunks';
import ProjectEditor from './ProjectEditor';

/** Opens the draft for `route.params.projectId`, or for a new project. */
const ProjectEditorScreen = ({route}) => {
  const dispatch = useDispatch();
  const projectId = route.params?.projectId;
  const draft = useSelector(selectDraft);
  const [openedId, setOpenedId] = useState(null);

  // A layout effect, so that the first painted frame already has the project.
  useLayoutEffect(() => {
    setOpenedId(dispatch(openDraft(projectId)));
  }, [dispatch, projectId]);

  return draft?.project.id === openedId && <ProjectEditor draft={draft} />;
};

export default ProjectEditorScreen;
