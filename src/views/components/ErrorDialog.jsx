import {useErrorText} from '../hooks/useErrorText';
import Hero from './Hero';
import InfoDialog from './InfoDialog';

/** @param {import('../../domain/appError').SerializedError} props.error */
const ErrorDialog = ({error, onClose, children}) => (
  <InfoDialog onClose={onClose}>
    <Hero icon="error" tone="fault" {...useErrorText(error)} />
    {children}
  </InfoDialog>
);

export default ErrorDialog;
