import { Modal } from 'react-native';
import SheetLayout from './SheetLayout';

/**
 * Visible while mounted. iOS presents one Modal at a time, so a flow of several steps changes the
 * children of one sheet instead of mounting a second.
 */
const BottomSheet = (sheetProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={sheetProps.onClose}
  >
    <SheetLayout {...sheetProps} />
  </Modal>
);

export default BottomSheet;
