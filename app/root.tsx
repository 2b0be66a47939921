import { StatusBar } from 'expo-status-bar';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/src/components/ui/error-boundary';
import { Frame } from '@/src/components/ui/frame';
import { Spinner } from '@/src/components/ui/waiting';
import { useIsOnline } from '@/src/hooks/use-device';
import {
  markFirstScreen,
  reportCrash,
  restartApp,
  useLoaded,
} from '@/src/hooks/use-launch';
import { useSession } from '@/src/hooks/use-session';
import { SignInNavigator } from './auth/sign-in-navigator';

// Everything after sign-in is a download of its own, so Welcome does not wait for it.
const loadSignedIn = () => import('./signed-in');

function LazySignedIn() {
  const loaded = useLoaded(loadSignedIn);
  return loaded ? <loaded.SignedIn /> : <Spinner />;
}

function Screens() {
  const { status } = useSession();
  if (status === 'starting') return null;
  return status === 'signed-out' ? (
    <SignInNavigator onNearlyIn={loadSignedIn} />
  ) : (
    <LazySignedIn />
  );
}

function onCrash(error: unknown) {
  markFirstScreen();
  reportCrash(error);
}

export function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <Frame isOffline={!useIsOnline()}>
        <ErrorBoundary onError={onCrash} onRestart={restartApp}>
          <Screens />
        </ErrorBoundary>
      </Frame>
    </SafeAreaProvider>
  );
}
