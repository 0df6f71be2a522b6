const StorageFailureBanner = () => null;

export default StorageFailureBanner;
