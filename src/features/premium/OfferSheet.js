import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SheetLayout from '../../components/SheetLayout';
import { purchasePremium, restorePremium } from '../../store/premium/purchaseOperations';
import { getPremiumMessage } from '../../utils/premiumMessages';
import BenefitList from './BenefitList';
import { LIMIT_MESSAGE_BY_REASON } from './benefits';
import { useDisplayPrice } from './useDisplayPrice';

const INFORMATIONAL_ERROR_CODES = ['cancelled', 'pending', 'noPurchase'];

const OfferSheet = ({ reason, activeOperation, errorCode, onStartOperation, onClose }) => {
  const displayPrice = useDisplayPrice();

  const getOperationProps = (operation) => ({
    isBusy: activeOperation === operation,
    disabled: activeOperation !== null,
    onPress: () => onStartOperation(operation),
  });

  const footer = (
    <>
      {errorCode && (
        <Notice
          isAlert
          tone={INFORMATIONAL_ERROR_CODES.includes(errorCode) ? 'info' : 'danger'}
          message={getPremiumMessage(errorCode)}
        />
      )}
      <Button
        label={displayPrice ? `Unlock for ${displayPrice}` : 'Unlock'}
        {...getOperationProps(purchasePremium)}
      />
      <Button variant="text" label="Restore" {...getOperationProps(restorePremium)} />
    </>
  );

  return (
    <SheetLayout title="Quarterturn Premium" footer={footer} onClose={onClose}>
      {reason && <AppText color="muted">{LIMIT_MESSAGE_BY_REASON[reason]}</AppText>}
      <AppText variant="title" color="primary">
        Pay once. Keep&nbsp;it.
      </AppText>
      <BenefitList />
    </SheetLayout>
  );
};

export default OfferSheet;
