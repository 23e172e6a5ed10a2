import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useToast } from '../../contexts/ToastContext';
import { usePremiumContext } from '../../hooks/usePremiumContext';
import { getPremiumMessage } from '../../utils/premiumMessages';

/** Runs `operation` after a confirmation. A failure is a toast, since it can unmount this row. */
const AccountOperationRow = ({ title, confirmationMessage, operation, ...rowProps }) => {
  const context = usePremiumContext();
  const showToast = useToast();
  const [status, setStatus] = useState('idle');

  const runOperation = async () => {
    setStatus('running');
    try {
      await operation(context);
    } catch (error) {
      const message = getPremiumMessage(error.code);
      showToast({ tone: 'danger', title: `Couldn’t ${title.toLowerCase()}`, message });
    }
    setStatus('idle');
  };

  return (
    <>
      <ListRow title={title} onPress={() => setStatus('confirming')} {...rowProps} />
      {status !== 'idle' && (
        <ConfirmSheet
          title={`${title}?`}
          message={confirmationMessage}
          confirmLabel={`Yes, ${title.toLowerCase()}`}
          isBusy={status === 'running'}
          onConfirm={runOperation}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
};

export default AccountOperationRow;
