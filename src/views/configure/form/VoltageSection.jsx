import {useTranslation} from 'react-i18next';

import {parseDecimal} from '../../../domain/numberEntry';
import {useFormatters} from '../../hooks/useFormatters';
import FormField from './FormField';
import FormSection from './FormSection';
import StepperField from './StepperField';

const VOLTAGE_STEP_V = 0.1;
const NUMBER_OPTIONS = {minimumFractionDigits: 1, useGrouping: false};

const VoltageSection = ({form}) => {
  const {t} = useTranslation();
  const {formatNumber, formatVoltage} = useFormatters();
  const {minVoltageV, maxVoltageV} = form.voltageRange;
  const formatValue = voltageV => formatNumber(voltageV, NUMBER_OPTIONS);

  return (
    <FormSection
      title={t('configure.sections.voltage')}
      detail={`${formatValue(minVoltageV)}–${formatVoltage(maxVoltageV, 3)}`}>
      {['underVoltageV', 'overVoltageV'].map(field => (
        <FormField key={field} form={form} field={field}>
          {fieldProps => (
            <StepperField
              hasSlider
              help={t(`configure.help.${field}`)}
              unit="V"
              inputMode="decimal"
              range={{min: minVoltageV, max: maxVoltageV, step: VOLTAGE_STEP_V}}
              parseText={parseDecimal}
              formatValue={formatValue}
              {...fieldProps}
            />
          )}
        </FormField>
      ))}
    </FormSection>
  );
};

export default VoltageSection;
