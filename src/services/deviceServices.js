import PagerView from 'react-native-pager-view';
import { files } from './files';
import { queueAnnouncement } from './queueAnnouncement';
import { readSolverTableBytes } from './solverTables';
import { tokenStore } from './tokenStore';

/** The services that need only the phone: no server, store or ad network. */
export const deviceServices = {
  Pager: PagerView,
  files,
  queueAnnouncement,
  readSolverTableBytes,
  tokenStore,
};
