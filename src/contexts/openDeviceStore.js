import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openStore } from '../store/persistence/openStore';
import { describeRecords } from '../store/persistence/recordLabels';
import { selectSettings } from '../store/selectors';
import { playHaptic } from '../utils/playHaptic';

const WRITE_FAILURE_TOAST = {
  title: 'Couldn’t save your progress',
  message: 'Free up some storage and keep the app open. It will try again.',
  tone: 'danger',
};

const createLoadFailureToast = (failures) => {
  const labels = describeRecords(failures.map(({ name }) => name));
  const hasNewerData = failures.some(({ failure }) => failure === 'newerVersion');
  return {
    title: hasNewerData
      ? 'Update the app to see all your data'
      : 'Some saved data couldn’t be read',
    message: `Affected: ${labels}. Nothing was erased, and the rest is loaded.`,
    tone: 'danger',
  };
};

/** Opens the store over AsyncStorage, and reports unlocks and storage failures as toasts. */
export const openDeviceStore = async (showToast) => {
  const { store, failures } = await openStore({
    storage: AsyncStorage,
    createId: randomUUID,
    getDate: () => new Date(),
    onWriteError: () => showToast(WRITE_FAILURE_TOAST),
    onUnlock: ({ name, icon }, state) => {
      showToast({ title: 'Achievement unlocked', message: name, icon, tone: 'primary' });
      playHaptic('success', selectSettings(state));
    },
  });
  if (failures.length > 0) showToast(createLoadFailureToast(failures));
  return store;
};
