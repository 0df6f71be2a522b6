import {useState} from 'react';
import {useSelector} from 'react-redux';

import {hasModelMismatch} from '../../../domain/linking';
import {
  selectActiveLink,
  selectConnectedLock,
  selectLinks,
} from '../../../redux/commissioning/commissioningSlice';
import DeviceScreen from '../../connection/DeviceScreen';
import LinkPicker from './LinkPicker';
import ModelMismatch from './ModelMismatch';
import ProjectChoice from './ProjectChoice';

/**
 * Asks for the connected lock's planned device until there is a usable one.
 *
 * @param {ComponentType} props.LinkedScreen Gets `link`, `lock` and
 *   `onChangeLink`, and is mounted anew for another device.
 */
const RequireLink = ({title, LinkedScreen}) => {
  const lock = useSelector(selectConnectedLock);
  const links = useSelector(selectLinks);
  const link = useSelector(selectActiveLink);
  const [isChangingLink, setIsChangingLink] = useState(false);
  const openPicker = () => setIsChangingLink(true);
  const closePicker = () => setIsChangingLink(false);

  if (lock === null) {
    return <DeviceScreen title={title} />;
  }
  if (isChangingLink || links.length === 0) {
    return (
      <LinkPicker
        title={title}
        lock={lock}
        linkedProjectId={link?.projectData.project.id}
        onLinked={closePicker}
        onCancel={isChangingLink ? closePicker : null}
      />
    );
  }
  if (link === null) {
    return <ProjectChoice title={title} links={links} onOther={openPicker} />;
  }
  const linkProps = {link, lock, onChangeLink: openPicker};
  return hasModelMismatch(link.device, lock.deviceInfo) ? (
    <ModelMismatch title={title} {...linkProps} />
  ) : (
    <LinkedScreen key={link.device.id} {...linkProps} />
  );
};

export default RequireLink;
