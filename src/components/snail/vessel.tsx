import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ABOARD, BOAT } from './art';
import { Drawing, layerAbout } from './drawing';

interface Props {
  atSea: boolean;
  children: ReactNode;
}

/** At sea, seats a snail in its paper boat. */
export function Vessel({ atSea, children }: Props) {
  return (
    <>
      <View style={[styles.seat, atSea && styles.aboard]}>{children}</View>
      {atSea && <Drawing strokes={BOAT} />}
    </>
  );
}

const styles = StyleSheet.create({
  seat: layerAbout(ABOARD.x, ABOARD.y),
  aboard: { transform: [{ scale: ABOARD.scale }] },
});
