import { publicCall } from '../callable';

export const serverTime = publicCall('serverTime', () => ({ now: Date.now() }));
