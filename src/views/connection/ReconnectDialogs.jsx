const ReconnectDialogs = () => null;

export default ReconnectDialogs;
