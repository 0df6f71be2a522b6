import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {
  MIN_UPDATE_VOLTAGE_V,
  findInstallBlockers,
  getInstallKind,
  requiresConfirmation,
} from '../../domain/firmwareRules';
import {selectLiveTelemetry} from '../../redux/connection/telemetrySlice';
import {jobClosed} from '../../redux/firmware/firmwareSlice';
import {installFirmware} from '../../redux/firmware/jobThunks';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import ConfirmDialog from '../components/ConfirmDialog';
import FooterHint from '../components/FooterHint';
import Notice from '../components/Notice';
import SectionHeader from '../components/SectionHeader';
import PackageCard from './PackageCard';
import PreconditionList from './PreconditionList';
import StorageNotice from './StorageNotice';
import UpdateFrame from './UpdateFrame';
import VersionChange from './VersionChange';

const selectBlockers = state => findInstallBlockers(selectLiveTelemetry(state));

/** The package has passed its checks and waits for Install or Cancel. */
const ReadyView = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const blockers = useSelector(selectBlockers, shallowEqual);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmKey = `firmware.confirm.${getInstallKind(job)}`;
  const isBlocked = blockers.length > 0;

  const handleInstall = () =>
    requiresConfirmation(job)
      ? setIsConfirming(true)
      : dispatch(installFirmware());

  const handleConfirm = () => {
    setIsConfirming(false);
    dispatch(installFirmware({isConfirmed: true}));
  };

  const footer = (
    <>
      {isBlocked ? (
        <FooterHint
          tone="warning"
          text={t(`firmware.blockers.${blockers[0]}.reason`, {
            voltageV: MIN_UPDATE_VOLTAGE_V,
          })}
        />
      ) : (
        <FooterHint text={t('firmware.restartWarning')} />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('actions.cancel')}
          onPress={() => dispatch(jobClosed())}
        />
        <Button
          label={t('firmware.actions.install')}
          isDisabled={isBlocked}
          onPress={handleInstall}
        />
      </ButtonRow>
    </>
  );

  return (
    <UpdateFrame footer={footer}>
      <VersionChange job={job} />
      {requiresConfirmation(job) && (
        <Notice title={t(`${confirmKey}.notice`)} />
      )}
      <PackageCard job={job} />
      <SectionHeader title={t('firmware.checks.title')} />
      <PreconditionList />
      {blockers.map(blocker => (
        <Notice
          key={blocker}
          icon="info"
          title={t(`firmware.blockers.${blocker}.title`)}
          message={t(`firmware.blockers.${blocker}.message`)}
        />
      ))}
      <StorageNotice />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t(`${confirmKey}.title`, job)}
          message={t(`${confirmKey}.message`, job)}
          confirmLabel={t(`${confirmKey}.action`)}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </UpdateFrame>
  );
};

export default ReadyView;
