const FirmwareJobBanner = () => null;

export default FirmwareJobBanner;
