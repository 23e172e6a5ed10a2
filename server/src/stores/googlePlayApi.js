import { PREMIUM_PRODUCT_ID } from '../premiumProduct.js';
import { createAccessTokenProvider } from './googleAccessToken.js';
import { sendGoogleRequest } from './googleRequest.js';

// An unknown package name is also a 404, but it is an error in the settings, not in the token.
const isPurchaseTokenError = ({ operation, status, reason }) =>
  operation === 'products.get' &&
  [400, 404, 410].includes(status) &&
  reason !== 'applicationNotFound';

const getPurchasePath = (purchaseToken) =>
  `products/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}`;

/** A client for the `purchases` resources of the Google Play Developer API. */
export const createGooglePlayApi = ({ apiUrl, packageName, serviceAccountKey }) => {
  const getAccessToken = createAccessTokenProvider(serviceAccountKey);
  const baseUrl = new URL(`/androidpublisher/v3/applications/${packageName}/purchases/`, apiUrl);

  const sendRequest = async (operation, path, options) =>
    sendGoogleRequest(operation, new URL(path, baseUrl), {
      ...options,
      headers: {
        authorization: `Bearer ${await getAccessToken()}`,
        'content-type': 'application/json',
      },
    });

  /** Returns the ProductPurchase, or null if Google rejects `purchaseToken`. */
  const getPurchase = async (purchaseToken) => {
    try {
      const response = await sendRequest('products.get', getPurchasePath(purchaseToken));
      return await response.json();
    } catch (error) {
      if (isPurchaseTokenError(error)) return null;
      throw error;
    }
  };

  const acknowledgePurchase = (purchaseToken) =>
    sendRequest('products.acknowledge', `${getPurchasePath(purchaseToken)}:acknowledge`, {
      method: 'POST',
      body: '{}',
    });

  /** Returns every VoidedPurchase of the last 30 days, the API's default and maximum range. */
  const listVoidedPurchases = async () => {
    const voidedPurchases = [];
    let pageToken;
    do {
      const query = new URLSearchParams(pageToken ? { token: pageToken } : {});
      const response = await sendRequest('voidedpurchases.list', `voidedpurchases?${query}`);
      const page = await response.json();
      voidedPurchases.push(...(page.voidedPurchases ?? []));
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
    return voidedPurchases;
  };

  return { getPurchase, acknowledgePurchase, listVoidedPurchases };
};
