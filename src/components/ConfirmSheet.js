import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** Asks before a destructive action. Visible while mounted. */
const ConfirmSheet = ({ title, message, confirmLabel, isBusy, onConfirm, onClose, children }) => (
  <BottomSheet title={title} onClose={onClose}>
    <AppText color="muted">{message}</AppText>
    {children}
    <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
    <Button variant="secondary" label="Cancel" disabled={isBusy} onPress={onClose} />
  </BottomSheet>
);

export default ConfirmSheet;
