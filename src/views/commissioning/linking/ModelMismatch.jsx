import {serializeError} from '../../../domain/appError';
import {createModelMismatchError} from '../../../domain/linking';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import DeviceScreen from '../../connection/DeviceScreen';
import {useErrorText} from '../../hooks/useErrorText';
import LinkCard from './LinkCard';

const ModelMismatch = ({title, link, lock, onChangeLink}) => {
  const errorText = useErrorText(
    serializeError(createModelMismatchError(link.device, lock.deviceInfo)),
  );

  return (
    <DeviceScreen title={title}>
      <Card>
        <Hero icon="block" tone="fault" {...errorText} />
      </Card>
      <LinkCard link={link} onChangeLink={onChangeLink} />
    </DeviceScreen>
  );
};

export default ModelMismatch;
