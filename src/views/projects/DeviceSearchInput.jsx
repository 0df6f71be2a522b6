import {useTranslation} from 'react-i18next';

import Input from '../components/Input';

const DeviceSearchInput = ({query, onChange}) => {
  const {t} = useTranslation();

  return (
    <Input
      label={t('projects.editor.search')}
      placeholder={t('projects.editor.search')}
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
    />
  );
};

export default DeviceSearchInput;
