import SettingsScreen from './SettingsScreen';

export const SETTINGS_ROUTES = [{ name: 'Settings', component: SettingsScreen }];
