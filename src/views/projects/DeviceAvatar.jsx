import IconCircle from '../components/IconCircle';

/**
 * "M" for a master, the address for a slave, a lock for a standalone device.
 *
 * @param {{role: string, nodeAddress: number|null}} props.device
 * @param {string} [props.tone] Overrides the role's tone, for an error or a live state.
 */
const DeviceAvatar = ({device: {role, nodeAddress}, tone}) => {
  if (role === 'master') {
    return <IconCircle text="M" tone={tone ?? 'action'} />;
  }
  return role === 'slave' ? (
    <IconCircle text={String(nodeAddress ?? '?')} tone={tone ?? 'neutral'} />
  ) : (
    <IconCircle icon="lock" tone={tone ?? 'neutral'} />
  );
};

export default DeviceAvatar;
