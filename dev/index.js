import { registerRootComponent } from 'expo';
import App from '../src/App';
import { deviceServices } from '../src/services/deviceServices';
import BlankAdBanner from './BlankAdBanner';

const services = { ...deviceServices, AdBanner: BlankAdBanner };

registerRootComponent(() => <App services={services} />);
