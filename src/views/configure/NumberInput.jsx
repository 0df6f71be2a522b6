import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Input from '../components/Input';

/**
 * An Input whose value is a number: null when blank, NaN when invalid. Text
 * stays as typed while the field is edited or invalid, and is then formatted.
 *
 * @param {(text: string) => number|null} props.parseText
 * @param {(value: number) => string} [props.formatValue]
 */
const NumberInput = ({
  value,
  parseText,
  formatValue = String,
  onChange,
  style,
  ...inputProps
}) => {
  const [typedText, setTypedText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const formattedText = Number.isFinite(value) ? formatValue(value) : '';
  const showsTypedText =
    (isEditing || Number.isNaN(value)) &&
    Object.is(parseText(typedText), value);

  const handleChangeText = text => {
    setIsEditing(true);
    setTypedText(text);
    onChange(parseText(text));
  };

  return (
    <Input
      selectTextOnFocus
      value={showsTypedText ? typedText : formattedText}
      onChangeText={handleChangeText}
      onBlur={() => setIsEditing(false)}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {textAlign: 'center'},
});

export default NumberInput;
