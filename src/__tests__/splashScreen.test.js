import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { renderApp } from '../../test/renderApp';
import App from '../App';

jest.mock('expo-splash-screen');

const isAutoHidePrevented = SplashScreen.preventAutoHideAsync.mock.calls.length > 0;

it('stays visible while storage is loading', async () => {
  AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise(() => {}));

  await renderAsync(<App services={{}} />);

  expect(isAutoHidePrevented).toBe(true);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides when the first screen has rendered', async () => {
  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('hides when the recovery screen has rendered', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('unable to open database file'));

  await renderAsync(<App services={{}} />);

  await screen.findByText('Something went wrong');
  expect(SplashScreen.hide).toHaveBeenCalled();
});
