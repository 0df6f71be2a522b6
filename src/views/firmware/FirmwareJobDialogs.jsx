const FirmwareJobDialogs = () => null;

export default FirmwareJobDialogs;
