import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatSolveResult } from '../../domain/solveTime';
import { tw } from '../../utils/tw';
import { REPETITION_COUNT } from './drill';

const Repetition = ({ number, solve, isNext }) => {
  const timeText = solve && formatSolveResult(solve);

  return (
    <View
      accessible
      aria-label={`Repetition ${number}: ${timeText ?? 'not timed yet'}`}
      style={tw`flex-1 gap-1.5`}
    >
      <View
        style={tw.style('h-1.5 rounded-full bg-raised', {
          'bg-success': Boolean(solve),
          'bg-primary': isNext,
        })}
      />
      <AppText
        variant="mono"
        color={solve ? 'foreground' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`text-center`}
      >
        {timeText ?? '—'}
      </AppText>
    </View>
  );
};

const RepetitionTimes = ({ solves }) => (
  <View style={tw`flex-row gap-1.5`}>
    {Array.from({ length: REPETITION_COUNT }, (_, index) => (
      <Repetition
        key={index}
        number={index + 1}
        solve={solves[index]}
        isNext={index === solves.length}
      />
    ))}
  </View>
);

export default RepetitionTimes;
