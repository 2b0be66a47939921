import type { ComponentProps } from 'react';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

export type Move = CSSAnimationProperties;

interface Props extends ComponentProps<typeof Animated.View> {
  move: Move | false;
}

/**
 * Plays keyframes off the JavaScript thread, so motion costs no renders.
 * Under reduced motion the view stays as its own style leaves it.
 */
export function Motion({ move, style, ...rest }: Props) {
  const isReduced = useReducedMotion();
  return <Animated.View {...rest} style={[style, !isReduced && move]} />;
}

export const once = (
  duration: number,
  keyframes: Move['animationName'],
  delay = 0,
): Move => ({
  animationName: keyframes,
  animationDuration: duration,
  animationDelay: delay,
  animationFillMode: 'both',
  animationTimingFunction: 'ease-out',
});

export const loop = (
  duration: number,
  keyframes: Move['animationName'],
): Move => ({
  animationName: keyframes,
  animationDuration: duration,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});
