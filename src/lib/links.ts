import { createURL } from 'expo-linking';
import { settings } from './env';

/** A web address where there is one, because anyone can open that. */
export const linkTo = (path: string) =>
  settings.appUrl ? `${settings.appUrl}/${path}` : createURL(path);

export const linkPrefixes = [createURL(''), linkTo('')];
