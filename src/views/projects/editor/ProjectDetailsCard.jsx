import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {spacing} from '../../../assets/theme';
import {getValidationParams} from '../../../domain/limits';
import {updateDetails} from '../../../domain/projectEdits';
import {projectDetailsSchema} from '../../../domain/projectSchema';
import {editDraft} from '../../../redux/projects/draftThunks';
import Card from '../../components/Card';
import TextField from '../../components/TextField';
import {useIsCompact} from '../../hooks/useIsCompact';

// Name and site share a line while both fit, which leaves room for the devices.
const MAX_HALF_WIDTH_LENGTH = 15;

/** @param {boolean} props.isSubmitted Until then, an empty field shows no error. */
const ProjectDetailsCard = ({project, isNew, isSubmitted}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const isSideBySide =
    !isCompact &&
    Math.max(project.name.length, project.site.length) <= MAX_HALF_WIDTH_LENGTH;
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
      <View style={[styles.fields, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <TextField {...getFieldProps('name')} autoFocus={isNew} />
        </View>
        <View style={isSideBySide && styles.column}>
          <TextField {...getFieldProps('site')} />
        </View>
      </View>
      <TextField {...getFieldProps('notes')} multiline />
    </Card>
  );
};

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

export default ProjectDetailsCard;
