import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { settings } from './env';
import { firebaseApp } from './firebase-app';

export const firestore = getFirestore(firebaseApp);

if (settings.emulators) {
  connectFirestoreEmulator(
    firestore,
    settings.emulators.host,
    settings.emulators.ports.firestore,
  );
}
