import { useStore } from 'zustand';
import { sessionStore } from '@/src/services/session';

export const useSession = () => useStore(sessionStore);
