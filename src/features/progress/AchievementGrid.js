import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Section from '../../components/Section';
import ACHIEVEMENTS from '../../content/achievements.json';
import { useSelector } from '../../contexts/StoreContext';
import { selectUnlockedAchievementCount } from '../../store/selectors';
import { tw } from '../../utils/tw';
import { ACHIEVEMENT_GROUPS } from './achievementGroups';
import AchievementSheet from './AchievementSheet';
import AchievementTile from './AchievementTile';

const AchievementGrid = () => {
  const unlockedCount = useSelector(selectUnlockedAchievementCount);
  const [selectedAchievement, setSelectedAchievement] = useState(null);
  // The later groups start off screen, so they render once the tab has been shown.
  const [groupCount, setGroupCount] = useState(1);
  useFocusEffect(
    useCallback(() => startTransition(() => setGroupCount(ACHIEVEMENT_GROUPS.length)), []),
  );

  return (
    <Section title="Achievements" detail={`${unlockedCount} of ${ACHIEVEMENTS.length}`}>
      {ACHIEVEMENT_GROUPS.slice(0, groupCount).map(({ category, title, achievements }) => (
        <Card key={category} style={tw`mb-1 px-1 pb-1.5`}>
          <AppText role="heading" variant="label" style={tw`mb-1 px-2.5`}>
            {title}
          </AppText>
          <View style={tw`flex-row flex-wrap`}>
            {achievements.map((achievement) => (
              <AchievementTile
                key={achievement.id}
                achievement={achievement}
                onSelect={setSelectedAchievement}
              />
            ))}
          </View>
        </Card>
      ))}
      {selectedAchievement && (
        <AchievementSheet
          achievement={selectedAchievement}
          onClose={() => setSelectedAchievement(null)}
        />
      )}
    </Section>
  );
};

export default AchievementGrid;
