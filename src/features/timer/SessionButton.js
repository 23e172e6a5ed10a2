import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useSelector } from '../../contexts/StoreContext';
import { selectActiveSession } from '../../store/solveSelectors';
import { tw } from '../../utils/tw';
import SessionSheet from './SessionSheet';

/** A header control that names the active session and opens the session sheet. */
const SessionButton = () => {
  const { name } = useSelector(selectActiveSession);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Session: ${name}`}
        accessibilityHint="Switch, create, rename or delete sessions"
        onPress={() => setIsOpen(true)}
        style={tw`mr-1 max-w-[33%] justify-center`}
      >
        <View style={tw`flex-row items-center rounded-full bg-raised py-1.5 pl-3 pr-1.5`}>
          <AppText variant="label" numberOfLines={1} style={tw`shrink`}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={20} color="muted" />
        </View>
      </Touchable>
      {isOpen && <SessionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default SessionButton;
