import { useServices } from '../contexts/ServicesContext';
import { shouldShowAds } from '../domain/freeTier';
import { useIsPremium } from '../hooks/useIsPremium';

const AdSlot = () => {
  const { AdBanner } = useServices();
  const isPremium = useIsPremium();

  return shouldShowAds(isPremium) ? <AdBanner /> : null;
};

export default AdSlot;
