/** The production AdBanner. No ad network is integrated, so it renders nothing. */
const EmptyAdBanner = () => null;

export default EmptyAdBanner;
