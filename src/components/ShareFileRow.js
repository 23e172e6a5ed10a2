import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../contexts/StoreContext';
import { useToast } from '../contexts/ToastContext';
import BusyRow from './BusyRow';

/** Opens the share sheet on the `{ name, text, mimeType }` that `createFile(state)` returns. */
const ShareFileRow = ({ createFile, failureTitle, ...rowProps }) => {
  const store = useStore();
  const { files } = useServices();
  const showToast = useToast();

  const shareFile = async () => {
    try {
      await files.shareTextFile(createFile(store.getState()));
    } catch {
      showToast({
        title: failureTitle,
        message: 'Free up some storage and try again.',
        tone: 'danger',
      });
    }
  };

  return <BusyRow runTask={shareFile} {...rowProps} />;
};

export default ShareFileRow;
