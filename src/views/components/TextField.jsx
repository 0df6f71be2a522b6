import Field from './Field';
import Input from './Input';

/** @param {string} [props.error] Translated text. Other props go to TextInput. */
const TextField = ({label, help, error, ...inputProps}) => (
  <Field label={label} help={help} error={error}>
    <Input label={label} isInvalid={Boolean(error)} {...inputProps} />
  </Field>
);

export default TextField;
