import {useSelector} from 'react-redux';

import {selectPrompt} from '../../redux/connection/connectionSlice';
import ConnectDialog from './ConnectDialog';

/** Opens over any screen when a reconnect needs the PIN or a new pairing. */
const ReconnectDialogs = () => {
  const prompt = useSelector(selectPrompt);

  return prompt?.isReconnect ? <ConnectDialog prompt={prompt} /> : null;
};

export default ReconnectDialogs;
