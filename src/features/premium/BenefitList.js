import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { tw } from '../../utils/tw';
import { BENEFITS } from './benefits';

const BenefitList = ({ isUnlocked }) => (
  <View style={tw`gap-2.5`}>
    {BENEFITS.map(({ icon, text }) => (
      <View key={text} style={tw`flex-row items-center gap-3`}>
        <Icon
          name={isUnlocked ? 'check' : icon}
          size={20}
          color={isUnlocked ? 'success' : 'primary'}
        />
        <AppText style={tw`flex-1 text-[14px] leading-[20px]`}>{text}</AppText>
      </View>
    ))}
  </View>
);

export default BenefitList;
