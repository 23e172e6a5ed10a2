import { memo } from 'react';
import { ScrollView } from 'react-native';
import { tw } from '../../utils/tw';
import SubstepDetails from './SubstepDetails';
import SubstepPlayer from './SubstepPlayer';

const MAX_PLAYER_HEIGHT = 500;
// The top of the details stays on screen, to show that the page scrolls.
const VISIBLE_DETAILS_HEIGHT = 52;

const getPlayerHeight = (pageHeight) =>
  Math.max(0, Math.min(pageHeight - VISIBLE_DETAILS_HEIGHT, MAX_PLAYER_HEIGHT));

const SubstepPage = ({ substep, height, ...playerProps }) => (
  <ScrollView contentContainerStyle={tw`gap-3 px-4 pb-4 pt-2`}>
    <SubstepPlayer substep={substep} minHeight={getPlayerHeight(height)} {...playerProps} />
    <SubstepDetails substep={substep} />
  </ScrollView>
);

export default memo(SubstepPage);
