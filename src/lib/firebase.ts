import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { REGION } from '@/domain/settings';
import { persistence } from './auth-persistence';
import { settings } from './env';
import { firebaseApp } from './firebase-app';

export const auth = initializeAuth(firebaseApp, { persistence });
export const functions = getFunctions(firebaseApp, REGION);

if (settings.emulators) {
  const { host, ports } = settings.emulators;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, host, ports.functions);
}
