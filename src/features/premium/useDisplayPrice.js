import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { ignorePremiumError } from '../../domain/PremiumError';

/** Returns the store's localized price, or null until the store answers. */
export const useDisplayPrice = () => {
  const { billing } = useServices();
  const [displayPrice, setDisplayPrice] = useState(null);

  useEffect(() => {
    billing
      .getProduct()
      .then((product) => setDisplayPrice(product.displayPrice), ignorePremiumError);
  }, [billing]);

  return displayPrice;
};
