import AlgorithmDetailScreen from './AlgorithmDetailScreen';
import AlgorithmsScreen from './AlgorithmsScreen';
import PracticeScreen from './PracticeScreen';

export const ALGORITHMS_ROUTES = [
  {
    name: 'Algorithms',
    component: AlgorithmsScreen,
    tab: { label: 'Algorithms', icon: 'view-grid' },
  },
  { name: 'AlgorithmDetail', component: AlgorithmDetailScreen },
  { name: 'Practice', component: PracticeScreen },
];
