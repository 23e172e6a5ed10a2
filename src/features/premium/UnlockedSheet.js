import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SheetLayout from '../../components/SheetLayout';
import BenefitList from './BenefitList';

const UnlockedSheet = ({ onClose }) => (
  <SheetLayout
    title="Quarterturn Premium"
    footer={<Button label="Done" onPress={onClose} />}
    onClose={onClose}
  >
    <Notice
      isAlert
      tone="success"
      icon="crown"
      title="Premium is unlocked"
      message="Thank you for supporting Quarterturn."
    />
    <BenefitList isUnlocked />
  </SheetLayout>
);

export default UnlockedSheet;
