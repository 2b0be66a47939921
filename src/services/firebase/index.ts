import { SECOND } from '@/domain/time';
import { within } from '@/src/lib/async';
import { firstScreen } from '../first-screen';

const PATIENCE = 20 * SECOND;
const RETRY_PAUSE = 3 * SECOND;

// Firebase outweighs the rest of the app, and no first screen needs it.
const loadServer = () => firstScreen.then(() => import('./server'));
// Auth comes first, or Firestore would start out signed out.
const loadDatabase = () => loadServer().then(() => import('./database'));

const requestsTo =
  <Module>(load: () => Promise<Module>) =>
  <Result>(request: (module: Module) => Promise<Result>) =>
    within(PATIENCE, load().then(request));

/** A subscription that starts again after a failed download or a dropped listener. */
const subscriptionsTo =
  <Module>(load: () => Promise<Module>) =>
  (subscribe: (module: Module, onError: () => void) => () => void) => {
    let isWanted = true;
    let stop = () => {};
    const retry = () => {
      if (isWanted) setTimeout(start, RETRY_PAUSE);
    };
    function start() {
      load().then((module) => {
        if (isWanted) stop = subscribe(module, retry);
      }, retry);
    }
    start();
    return () => {
      isWanted = false;
      stop();
    };
  };

export const askServer = requestsTo(loadServer);
export const askDatabase = requestsTo(loadDatabase);
export const watchServer = subscriptionsTo(loadServer);
export const watchDatabase = subscriptionsTo(loadDatabase);
