import SignInScreen from './SignInScreen';
import UpgradeScreen from './UpgradeScreen';

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };

export const PREMIUM_ROUTES = [
  { name: 'Upgrade', component: UpgradeScreen, options: SHEET_OPTIONS },
  { name: 'SignIn', component: SignInScreen, options: SHEET_OPTIONS },
];
