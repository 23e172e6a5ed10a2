import HistoryScreen from './HistoryScreen';
import SolveDetailScreen from './SolveDetailScreen';
import TimerScreen from './TimerScreen';

export const TIMER_ROUTES = [
  { name: 'Timer', component: TimerScreen, tab: { label: 'Timer', icon: 'timer-outline' } },
  { name: 'History', component: HistoryScreen },
  { name: 'SolveDetail', component: SolveDetailScreen },
];
