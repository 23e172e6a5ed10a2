import EnterCubeScreen from './EnterCubeScreen';
import SolutionScreen from './SolutionScreen';

export const SOLVER_ROUTES = [
  { name: 'Solver', component: EnterCubeScreen, tab: { label: 'Solver', icon: 'cube-scan' } },
  { name: 'Solution', component: SolutionScreen },
];
