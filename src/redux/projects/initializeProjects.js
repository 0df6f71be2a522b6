import {loadProjects} from './projectThunks';

export const initializeProjects = () => dispatch => dispatch(loadProjects());
