import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { formatAccuracy } from '../../utils/formatAccuracy';
import { tw } from '../../utils/tw';
import { QUIZ_CATEGORY_BY_ID } from './quizCategories';

const QuizCategoryTile = ({ summary, onPress, style }) => {
  const { category, answerCount, correctCount, missedCount } = summary;
  const { title, description, icon, color } = QUIZ_CATEGORY_BY_ID[category];
  const isPlayed = answerCount > 0;
  const accuracyText = formatAccuracy(correctCount, answerCount);
  const caption = missedCount > 0 ? `${missedCount} to try again` : description;

  return (
    <Card
      aria-label={`${title}, ${isPlayed ? `${accuracyText} accuracy` : 'not played yet'}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={[tw`gap-0.5 p-3`, style]}
    >
      <View style={tw`mb-2 flex-row justify-between`}>
        <IconTile icon={icon} color={color} />
        <View style={tw`flex-1 items-end`}>
          {isPlayed && (
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {accuracyText}
            </AppText>
          )}
          <AppText variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
            {isPlayed ? 'correct' : 'New'}
          </AppText>
        </View>
      </View>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color={missedCount > 0 ? 'primary' : 'muted'}>
        {caption}
      </AppText>
    </Card>
  );
};

export default QuizCategoryTile;
