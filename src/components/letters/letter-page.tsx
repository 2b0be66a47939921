import { StyleSheet, View } from 'react-native';
import type { Letter } from '@/domain/models';
import { formatMoment, formatNumber } from '@/src/lib/format';
import { colors, radius, space } from '@/src/theme';
import { Facts } from '../ui/facts';
import { Note } from '../ui/note';
import { Page } from '../ui/screen';
import { Text } from '../ui/text';

export function LetterPage({ letter, now }: { letter: Letter; now: number }) {
  const { origin, destination, sentAt, arrivesAt, openedAt, distanceKm } =
    letter;
  const way =
    distanceKm < 1
      ? 'Carried across town'
      : `Carried ${formatNumber(distanceKm)} km`;
  return (
    <Page tabIndex={0}>
      <View style={styles.postmark}>
        <Facts
          facts={[
            [`Sent from ${origin.name}`, formatMoment(sentAt, now)],
            [`Arrived in ${destination.name}`, formatMoment(arrivesAt, now)],
          ]}
        />
      </View>
      <Text
        selectable
        testID="letter-body"
        variant="letter"
        align="auto"
        style={styles.body}
      >
        {letter.body}
      </Text>
      <Note>
        {openedAt
          ? `${way} by snail. You opened it ${formatMoment(openedAt, now, 'mid-sentence')}.`
          : `${way} by snail.`}
      </Note>
    </Page>
  );
}

const styles = StyleSheet.create({
  postmark: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  body: { paddingVertical: space.sm },
});
