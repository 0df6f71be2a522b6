import AppText from '../components/AppText';
import Hero from '../components/Hero';
import {useErrorText} from '../hooks/useErrorText';

const ConnectFailure = ({error, deviceLabel}) => (
  <Hero icon="bluetooth-disabled" tone="fault" {...useErrorText(error)}>
    <AppText variant="label" tone="neutral" isCentered>
      {deviceLabel}
    </AppText>
  </Hero>
);

export default ConnectFailure;
