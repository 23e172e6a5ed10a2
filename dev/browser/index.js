import { registerRootComponent } from 'expo';
import App from '../../src/App';
import BlankAdBanner from '../BlankAdBanner';
import { browserFiles } from './browserFiles';
import { fetchSolverTableBytes } from './fetchSolverTableBytes';
import ScrollViewPager from './ScrollViewPager';

const services = {
  Pager: ScrollViewPager,
  files: browserFiles,
  readSolverTableBytes: fetchSolverTableBytes,
  AdBanner: BlankAdBanner,
};

registerRootComponent(() => <App services={services} />);
