import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import NavigationCard from '../../components/NavigationCard';
import Section from '../../components/Section';
import { useIsPremium } from '../../hooks/useIsPremium';
import AccountRows from './AccountRows';

const PremiumSection = () => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return (
    <Section title="Premium" detail={isPremium ? undefined : 'Free version'}>
      {isPremium ? (
        <ListRow
          icon="crown"
          color="primary"
          title="Premium is active"
          description="Every feature is open, with no ads."
        />
      ) : (
        <>
          <NavigationCard
            icon="crown"
            title="Get Premium"
            description="One payment lifts every limit."
            onPress={() => navigation.navigate('Upgrade')}
          />
          <ListRow
            icon="restore"
            title="Restore purchase"
            onPress={() => navigation.navigate('Upgrade', { shouldRestore: true })}
          />
        </>
      )}
      <AccountRows />
    </Section>
  );
};

export default PremiumSection;
