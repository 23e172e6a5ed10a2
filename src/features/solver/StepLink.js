import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getAlgorithm } from '../../domain/algorithms';
import { getLesson } from '../../domain/lessons';
import { tw } from '../../utils/tw';

const getLessonLink = (lessonId) => {
  const { order, title } = getLesson(lessonId);
  return {
    name: `Lesson ${order}: ${title}`,
    icon: 'school',
    routeName: 'Lesson',
    params: { lessonId },
  };
};

const getAlgorithmLink = (algorithmId) => ({
  name: getAlgorithm(algorithmId).name,
  icon: 'view-grid',
  routeName: 'AlgorithmDetail',
  params: { algorithmId },
});

/** Opens the lesson of `step`, or else its library entry. Renders nothing when it has neither. */
const StepLink = ({ step: { lessonId, algorithmId }, style }) => {
  const navigation = useNavigation();
  if (!lessonId && !algorithmId) return null;

  const { name, icon, routeName, params } = lessonId
    ? getLessonLink(lessonId)
    : getAlgorithmLink(algorithmId);
  const [shortName] = name.split(':');

  return (
    <Touchable
      role="link"
      aria-label={name}
      onPress={() => navigation.navigate(routeName, params)}
      style={[tw`items-center justify-center`, style]}
    >
      <Icon name={icon} size={22} color="primary" />
      <AppText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={1.15}
        style={tw`text-[12px] leading-[16px]`}
      >
        {shortName}
      </AppText>
    </Touchable>
  );
};

export default StepLink;
