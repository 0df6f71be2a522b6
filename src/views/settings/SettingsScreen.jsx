import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {APP_VERSION} from '../../domain/appVersion';
import {DELAY_UNITS, LANGUAGE_SETTINGS} from '../../domain/settings';
import {
  selectSettings,
  selectSettingsStorageErrorCode,
} from '../../redux/settings/settingsSlice';
import {updateSettings} from '../../redux/settings/settingsThunks';
import AppText from '../components/AppText';
import Card from '../components/Card';
import ErrorNotice from '../components/ErrorNotice';
import Field from '../components/Field';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import SegmentedControl from '../components/SegmentedControl';
import SwitchRow from '../components/SwitchRow';
import ClearDataCard from './ClearDataCard';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const errorCode = useSelector(selectSettingsStorageErrorCode);

  const handleChange = changes => dispatch(updateSettings(changes));

  return (
    <Screen title={t('settings.title')}>
      {errorCode && <ErrorNotice error={{code: errorCode}} />}

      <SectionHeader title={t('settings.language')} />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.language}
        onChange={language => handleChange({language})}
      />

      <SectionHeader title={t('settings.units')} />
      <Card>
        <Field label={t('fields.releaseDelayMs')}>
          <SegmentedControl
            label={t('fields.releaseDelayMs')}
            options={DELAY_UNITS.map(value => ({
              value,
              label: t(`settings.delayUnits.${value}`),
            }))}
            value={settings.delayUnit}
            onChange={delayUnit => handleChange({delayUnit})}
          />
        </Field>
      </Card>

      <SectionHeader title={t('settings.privacy')} />
      <Card>
        <SwitchRow
          label={t('settings.crashReports')}
          description={t('settings.crashReportsHelp')}
          isOn={settings.hasCrashReportConsent}
          onChange={isOn => handleChange({hasCrashReportConsent: isOn})}
        />
      </Card>

      <SectionHeader title={t('settings.data')} />
      <ClearDataCard />

      <AppText variant="secondary" tone="neutral" isCentered>
        {t('appName')} {APP_VERSION}
      </AppText>
    </Screen>
  );
};

export default SettingsScreen;
