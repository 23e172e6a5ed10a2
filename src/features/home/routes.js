import HomeScreen from './HomeScreen';

export const HOME_ROUTES = [
  { name: 'Home', component: HomeScreen, tab: { label: 'Home', icon: 'home-variant' } },
];
