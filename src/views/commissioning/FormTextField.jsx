import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getValidationParams} from '../../domain/limits';
import TextField from '../components/TextField';

/** A TextField bound to a form whose schema messages are translation keys. */
const FormTextField = ({control, name, ...textFieldProps}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const {error} = fieldState;

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={error && t(error.message, getValidationParams())}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
