import SegmentedControl from '../../components/SegmentedControl';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { FASTEST_METHOD_ID } from './useSolutionMethod';

const METHOD_OPTIONS = [
  { value: FASTEST_METHOD_ID, label: 'Fastest' },
  { value: 'beginner', label: 'Beginner' },
  { value: 'cfop', label: 'CFOP' },
];

const MethodSwitch = ({ methodId, onChange }) => {
  const isPremium = useIsPremium();
  const options = METHOD_OPTIONS.map((option) =>
    canUseSolutionMethod(option.value, isPremium) ? option : { ...option, icon: 'lock' },
  );

  return <SegmentedControl label="Method" options={options} value={methodId} onChange={onChange} />;
};

export default MethodSwitch;
