import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {INPUT_TYPES, LOCK_MODES} from '../../../domain/enums';
import {LIMITS} from '../../../domain/limits';
import {parseDecimal, parseInteger} from '../../../domain/numberEntry';
import {selectDelayUnit} from '../../../redux/settings/settingsSlice';
import Field from '../../components/Field';
import RadioCard from '../../components/RadioCard';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import TileGrid from '../../components/TileGrid';
import {useFormatters} from '../../hooks/useFormatters';
import FormField from './FormField';
import FormSection from './FormSection';
import StepperField from './StepperField';

const DELAY_RANGE_MS = {min: 0, max: LIMITS.maxReleaseDelayMs, step: 100};
const MS_PER_S = 1000;

// "Arbeitsstromprinzip" cannot wrap, and needs this width in two columns.
const LOCK_MODE_TWO_COLUMN_WIDTH = 420;

const LockingSection = ({form}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const delayUnit = useSelector(selectDelayUnit);

  const delayEntryProps =
    delayUnit === 's'
      ? {
          inputMode: 'decimal',
          parseText: text => parseDecimal(text, MS_PER_S),
          formatValue: delayMs =>
            formatNumber(delayMs / MS_PER_S, {useGrouping: false}),
        }
      : {inputMode: 'numeric', parseText: parseInteger};

  return (
    <FormSection title={t('configure.sections.locking')}>
      <FormField form={form} field="lockMode">
        {({label, value, onChange}) => (
          <Field label={label}>
            <TileGrid
              role="radiogroup"
              aria-label={label}
              minTwoColumnWidth={LOCK_MODE_TWO_COLUMN_WIDTH}>
              {LOCK_MODES.map(lockMode => (
                <RadioCard
                  key={lockMode}
                  label={t(`values.lockMode.${lockMode}`)}
                  detail={t(`values.lockModeConsequence.${lockMode}`)}
                  detailVariant="label"
                  isSelected={lockMode === value}
                  onPress={() => onChange(lockMode)}
                />
              ))}
            </TileGrid>
          </Field>
        )}
      </FormField>
      <FormField form={form} field="releaseDelayMs">
        {fieldProps => (
          <StepperField
            hasSlider
            help={t('configure.help.releaseDelayMs')}
            unit={delayUnit}
            range={DELAY_RANGE_MS}
            {...delayEntryProps}
            {...fieldProps}
          />
        )}
      </FormField>
      <FormField form={form} field="inputType">
        {({label, value, onChange}) => (
          <Field label={label} help={t(`configure.help.inputType.${value}`)}>
            <SegmentedControl
              label={label}
              options={INPUT_TYPES.map(inputType => ({
                value: inputType,
                label: t(`configure.inputTypeShort.${inputType}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      <FormField form={form} field="autoRelock">
        {({label, value, onChange}) => (
          <SwitchRow
            label={label}
            description={t('configure.help.autoRelock')}
            isOn={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </FormSection>
  );
};

export default LockingSection;
