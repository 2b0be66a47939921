import { useEffect, useState, type ComponentProps } from 'react';
import { Pressable } from 'react-native';
import { Snail, type Pose } from './snail';

const COURAGE_RETURNS_AFTER = 1300;

/** Tapped, it hides in its shell, peeks, and comes out again. */
export function ShySnail(props: Omit<ComponentProps<typeof Snail>, 'pose'>) {
  const [pose, setPose] = useState<Pose>('out');

  useEffect(() => {
    if (pose === 'out') return;
    const timer = setTimeout(
      () => setPose(pose === 'hidden' ? 'peeking' : 'out'),
      COURAGE_RETURNS_AFTER,
    );
    return () => clearTimeout(timer);
  }, [pose]);

  // Play, with no effect on the letter, so keyboards and screen readers pass it by.
  return (
    <Pressable
      testID="snail"
      accessible={false}
      tabIndex={-1}
      onPress={() => setPose('hidden')}
    >
      <Snail {...props} pose={pose} />
    </Pressable>
  );
}
