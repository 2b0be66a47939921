import { initializeApp } from 'firebase/app';
import { settings } from './env';

export const firebaseApp = initializeApp(settings.firebase);
