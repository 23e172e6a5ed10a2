import CrossHintScreen from './CrossHintScreen';
import EnterCubeScreen from './EnterCubeScreen';
import ScrambleWalkthroughScreen from './ScrambleWalkthroughScreen';
import SolutionScreen from './SolutionScreen';

export const SOLVER_ROUTES = [
  { name: 'Solver', component: EnterCubeScreen, tab: { label: 'Solver', icon: 'cube-scan' } },
  { name: 'Solution', component: SolutionScreen },
  { name: 'CrossHint', component: CrossHintScreen },
  { name: 'ScrambleWalkthrough', component: ScrambleWalkthroughScreen },
];
