import { getItemAsync } from 'expo-secure-store';
import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store');

it('resolves to null when the token cannot be decrypted', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await tokenStore.getToken()).toBeNull();
});
