import ImportScreen from './ImportScreen';

export const TRANSFER_ROUTES = [{ name: 'Import', component: ImportScreen }];
