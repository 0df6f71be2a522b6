import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {signOffSchema} from '../../../domain/projectSchema';
import {isIncompleteNetwork} from '../../../domain/topology';
import {
  selectPassedStepCount,
  selectWizardStep,
  wizardClosed,
} from '../../../redux/commissioning/commissioningSlice';
import {selectIsWriting} from '../../../redux/deviceWrite/deviceWriteSlice';
import {selectSettings} from '../../../redux/settings/settingsSlice';
import LeaveGuard from '../../components/LeaveGuard';
import ApplyStep from './ApplyStep';
import DoneStep from './DoneStep';
import IdentifyStep from './IdentifyStep';
import IncompleteNetwork from './IncompleteNetwork';
import SignOffStep from './SignOffStep';
import TestStep from './TestStep';

const Wizard = ({link, lock, onChangeLink}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const step = useSelector(selectWizardStep);
  const passedStepCount = useSelector(selectPassedStepCount);
  const isWriting = useSelector(selectIsWriting);
  const {technicianName} = useSelector(selectSettings);
  // The form outlives its step, so that a repeated test keeps the typed text.
  const form = useForm({
    resolver: zodResolver(signOffSchema),
    defaultValues: {technician: technicianName, note: ''},
  });
  const hasProgress = form.formState.isDirty || passedStepCount > 0;

  useEffect(
    () => () => {
      dispatch(wizardClosed());
    },
    [dispatch],
  );

  if (isIncompleteNetwork(link.projectData.devices, link.device)) {
    return <IncompleteNetwork link={link} onChangeLink={onChangeLink} />;
  }

  return (
    <>
      {step === 'identify' && (
        <IdentifyStep link={link} onChangeLink={onChangeLink} />
      )}
      {step === 'apply' && <ApplyStep link={link} lock={lock} />}
      {step === 'test' && <TestStep />}
      {step === 'signOff' && <SignOffStep form={form} lock={lock} />}
      {step === 'done' && <DoneStep link={link} />}
      <LeaveGuard
        isActive={hasProgress && step !== 'done' && !isWriting}
        title={t('wizard.leave.title')}
        message={t('wizard.leave.message')}
        confirmLabel={t('wizard.leave.confirm')}
      />
    </>
  );
};

export default Wizard;
