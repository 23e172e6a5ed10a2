import AlgorithmDetailScreen from './algorithms/AlgorithmDetailScreen';
import AlgorithmsScreen from './algorithms/AlgorithmsScreen';
import PracticeScreen from './algorithms/PracticeScreen';
import ChallengeArchiveScreen from './challenge/ChallengeArchiveScreen';
import ChallengeScreen from './challenge/ChallengeScreen';
import HomeScreen from './home/HomeScreen';
import LearnScreen from './learn/LearnScreen';
import LessonScreen from './learn/LessonScreen';
import SignInScreen from './premium/SignInScreen';
import UpgradeScreen from './premium/UpgradeScreen';
import ProgressScreen from './progress/ProgressScreen';
import QuizScreen from './quiz/QuizScreen';
import QuizSessionScreen from './quiz/QuizSessionScreen';
import SettingsScreen from './settings/SettingsScreen';
import CrossHintScreen from './solver/CrossHintScreen';
import EnterCubeScreen from './solver/EnterCubeScreen';
import ScrambleWalkthroughScreen from './solver/ScrambleWalkthroughScreen';
import SolutionScreen from './solver/SolutionScreen';
import HistoryScreen from './timer/HistoryScreen';
import SolveDetailScreen from './timer/SolveDetailScreen';
import TimerScreen from './timer/TimerScreen';
import ImportScreen from './transfer/ImportScreen';

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };

/** A route with a `tabIcon` appears in the bottom bar, in this order; the others are pushed over it. */
export const ROUTES = [
  { name: 'Home', component: HomeScreen, tabIcon: 'home-variant' },
  { name: 'Learn', component: LearnScreen, tabIcon: 'school' },
  { name: 'Solver', component: EnterCubeScreen, tabIcon: 'cube-scan' },
  { name: 'Algorithms', component: AlgorithmsScreen, tabIcon: 'view-grid' },
  { name: 'Timer', component: TimerScreen, tabIcon: 'timer-outline' },
  { name: 'Quiz', component: QuizScreen, tabIcon: 'help-circle' },
  { name: 'Progress', component: ProgressScreen, tabIcon: 'trophy' },
  { name: 'Lesson', component: LessonScreen },
  { name: 'Solution', component: SolutionScreen },
  { name: 'CrossHint', component: CrossHintScreen },
  { name: 'ScrambleWalkthrough', component: ScrambleWalkthroughScreen },
  { name: 'AlgorithmDetail', component: AlgorithmDetailScreen },
  { name: 'Practice', component: PracticeScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'SolveDetail', component: SolveDetailScreen },
  { name: 'QuizSession', component: QuizSessionScreen },
  { name: 'Challenge', component: ChallengeScreen },
  { name: 'ChallengeArchive', component: ChallengeArchiveScreen },
  { name: 'Import', component: ImportScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Upgrade', component: UpgradeScreen, options: SHEET_OPTIONS },
  { name: 'SignIn', component: SignInScreen, options: SHEET_OPTIONS },
];
