import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import Section from './Section';

const UnlockedBadges = ({ achievements }) =>
  achievements.length > 0 && (
    <Section title={achievements.length === 1 ? 'Badge unlocked' : 'Badges unlocked'}>
      {achievements.map(({ id, icon, name, description }) => (
        <Card
          key={id}
          accessible
          aria-label={`${name}. ${description}`}
          style={tw`flex-row items-center gap-3`}
        >
          <IconTile icon={icon} />
          <View style={tw`flex-1`}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          </View>
        </Card>
      ))}
    </Section>
  );

export default UnlockedBadges;
