import ProgressScreen from './ProgressScreen';

export const PROGRESS_ROUTES = [
  { name: 'Progress', component: ProgressScreen, tab: { label: 'Progress', icon: 'trophy' } },
];
