import { registerRootComponent } from 'expo';
import App from '../../src/App';
import { createDevServices } from '../devServices';
import { browserFiles } from './browserFiles';
import { browserTokenStore } from './browserTokenStore';
import { fetchSolverTableBytes } from './fetchSolverTableBytes';
import { preventGhostClicks } from './preventGhostClicks';
import ScrollViewPager from './ScrollViewPager';
import { showCheckoutDialog } from './showCheckoutDialog';

const { hostname, searchParams } = new URL(location.href);

const services = {
  Pager: ScrollViewPager,
  files: browserFiles,
  // A browser's screen reader speaks a toast through its `status` role.
  queueAnnouncement: () => {},
  readSolverTableBytes: fetchSolverTableBytes,
  tokenStore: browserTokenStore,
  ...createDevServices({
    hostname,
    apiUrl: searchParams.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
    chooseOutcome: showCheckoutDialog,
  }),
};

preventGhostClicks();
registerRootComponent(() => <App services={services} />);
