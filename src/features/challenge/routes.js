import ChallengeArchiveScreen from './ChallengeArchiveScreen';
import ChallengeScreen from './ChallengeScreen';

export const CHALLENGE_ROUTES = [
  { name: 'Challenge', component: ChallengeScreen },
  { name: 'ChallengeArchive', component: ChallengeArchiveScreen },
];
