import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {getValidationParams} from '../../../domain/limits';
import {updateDetails} from '../../../domain/projectEdits';
import {projectDetailsSchema} from '../../../domain/projectSchema';
import {editDraft} from '../../../redux/projects/draftThunks';
import Card from '../../components/Card';
import TextField from '../../components/TextField';

/** @param {boolean} props.isSubmitted Until then, an empty field shows no error. */
const ProjectDetailsCard = ({project, isNew, isSubmitted}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const issues = projectDetailsSchema.safeParse(project).error?.issues ?? [];

  const getFieldProps = field => {
    const issue = issues.find(({path}) => path[0] === field);
    const isErrorShown = issue && (isSubmitted || project[field] !== '');
    return {
      label: t(`projects.editor.fields.${field}`),
      value: project[field],
      error: isErrorShown ? t(issue.message, getValidationParams()) : undefined,
      onChangeText: text =>
        dispatch(editDraft(draft => updateDetails(draft, {[field]: text}))),
    };
  };

  return (
    <Card>
      <TextField {...getFieldProps('name')} autoFocus={isNew} />
      <TextField {...getFieldProps('site')} />
      <TextField {...getFieldProps('notes')} multiline />
    </Card>
  );
};

export default ProjectDetailsCard;
