import { randomUUID } from 'node:crypto';
import { createPremiumServices } from '../../../../test/premiumServices';
import { createStore } from '../../createStore';
import { INITIAL_STATE } from '../../initialState';
import { selectIsPremium } from '../../selectors';
import { signIn } from '../accountOperations';

export const createSignedOutContext = () => ({
  ...createPremiumServices(),
  store: createStore({
    initialState: INITIAL_STATE,
    createId: randomUUID,
    getDate: () => new Date(),
  }),
});

export const createSignedInContext = async () => {
  const context = createSignedOutContext();
  await signIn(context, 'ann@example.com', '123456');
  return context;
};

export const isPremium = ({ store }) => selectIsPremium(store.getState());
