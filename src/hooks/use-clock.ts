import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Envelope } from '@/domain/models';
import { SECOND } from '@/domain/time';
import { nextArrival } from '@/domain/travel';
import { clockStore, serverNow, syncClock } from '@/src/services/clock';
import { useDevice } from './use-device';

// Countdowns show minutes, and even the quickest snail needs this long for a pixel.
const TICK = 10 * SECOND;
const NO_LETTERS: Envelope[] = [];

export function useClockSync() {
  useQuery({
    queryKey: ['clock'],
    queryFn: syncClock,
    staleTime: 0,
    networkMode: 'offlineFirst',
  });
}

export function useIsOnScreen() {
  const isFocused = useIsFocused();
  return useDevice((device) => device.isInFront) && isFocused;
}

/** Server time. It ticks only while the screen shows, and on the dot when one of `letters` arrives. */
export function useNow(letters: readonly Envelope[] = NO_LETTERS) {
  const isOnScreen = useIsOnScreen();
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    if (!isOnScreen) return;
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      const time = serverNow();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(
        tick,
        Math.min(TICK, nextArrival(letters, time) - time),
      );
    }
    tick();
    const unsubscribe = clockStore.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isOnScreen, letters]);

  return now;
}
