import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsFor } from '@/domain/journey';
import { hasArrived, percentAt } from '@/domain/travel';
import { formatCountdown, formatMoment } from '@/src/lib/format';
import { space } from '@/src/theme';
import { Text } from '../ui/text';
import { JourneyScene } from './journey-scene';

/** The countdown over the scene. A screen reader gets both as one sentence, and no ticks. */
export function JourneyStatus({
  envelope,
  now,
  whereabouts,
  isMoving,
}: ComponentProps<typeof JourneyScene>) {
  const { origin, destination, arrivesAt } = envelope;
  const isThere = hasArrived(envelope, now);
  const words = whereabouts
    ? wordsFor(whereabouts.place)
    : { headline: 'On its way', brief: 'on its way' };
  const sentence = isThere
    ? `The snail has come from ${origin.name} and arrived in ${destination.name}.`
    : `The snail is ${words.brief}, ${percentAt(envelope, now)}% of the way from ${origin.name} to ${destination.name}, and arrives ${formatMoment(arrivesAt, now, 'mid-sentence')}.`;

  return (
    <View accessible role="img" aria-label={sentence} style={styles.status}>
      <View>
        <Text variant="countdown" align="center">
          {isThere ? 'Arrived' : formatCountdown(arrivesAt - now)}
        </Text>
        <Text tone="quiet" align="center">
          {isThere ? `In ${destination.name}` : words.headline}
        </Text>
      </View>
      <JourneyScene
        envelope={envelope}
        now={now}
        whereabouts={whereabouts}
        isMoving={isMoving && !isThere}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.lg },
});
