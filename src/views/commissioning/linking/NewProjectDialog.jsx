import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {createMasterChoice} from '../../../domain/linking';
import {projectDetailsSchema} from '../../../domain/projectSchema';
import ConfirmDialog from '../../components/ConfirmDialog';
import FormTextField from '../FormTextField';

const NewProjectDialog = ({isSlave, onCreate, onCancel}) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(projectDetailsSchema),
    defaultValues: {name: '', site: '', notes: ''},
  });

  const submitForm = handleSubmit(({name, site}) =>
    onCreate({
      name,
      site,
      master: isSlave ? createMasterChoice(t('linking.master.newName')) : null,
    }),
  );

  return (
    <ConfirmDialog
      title={t('linking.newProject.open')}
      message={
        isSlave
          ? t('linking.newProject.slaveMessage')
          : t('linking.newProject.message')
      }
      confirmLabel={t('projects.create')}
      onConfirm={submitForm}
      onCancel={onCancel}>
      <FormTextField
        control={control}
        name="name"
        label={t('projects.editor.fields.name')}
        autoFocus
      />
      <FormTextField
        control={control}
        name="site"
        label={t('projects.editor.fields.site')}
      />
    </ConfirmDialog>
  );
};

export default NewProjectDialog;
