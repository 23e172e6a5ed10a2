import SegmentedControl from '../../components/SegmentedControl';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { METHOD_OPTIONS } from './useSolutionMethod';

const MethodSwitch = ({ methodId, onChange }) => {
  const isPremium = useIsPremium();
  const options = METHOD_OPTIONS.map((option) =>
    canUseSolutionMethod(option.value, isPremium) ? option : { ...option, icon: 'lock' },
  );

  return <SegmentedControl label="Method" options={options} value={methodId} onChange={onChange} />;
};

export default MethodSwitch;
