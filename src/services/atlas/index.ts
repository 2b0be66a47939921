export type { Town } from './towns';

/** The towns and coastlines weigh over a megabyte, so they load on first use. */
export const loadAtlas = () => import('./atlas');
