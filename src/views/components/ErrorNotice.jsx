import {useErrorText} from '../hooks/useErrorText';
import Notice from './Notice';

/** @param {import('../../domain/appError').SerializedError} props.error */
const ErrorNotice = ({error, children}) => (
  <Notice tone="fault" {...useErrorText(error)}>
    {children}
  </Notice>
);

export default ErrorNotice;
