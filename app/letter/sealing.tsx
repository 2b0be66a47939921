import type { Friend } from '@/domain/models';
import { isRefusal } from '@/domain/refusals';
import { nextUtcMidnight } from '@/domain/time';
import { planTrip } from '@/domain/travel';
import { PersonRow } from '@/src/components/friends/person-row';
import { Button } from '@/src/components/ui/button';
import { Facts } from '@/src/components/ui/facts';
import { Failure } from '@/src/components/ui/failure';
import { Note } from '@/src/components/ui/note';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import { useNow } from '@/src/hooks/use-clock';
import { useSendLetter, type Draft } from '@/src/hooks/use-drafts';
import type { Origin } from '@/src/hooks/use-places';
import { formatCountdown, formatMoment } from '@/src/lib/format';

interface Props {
  /** Gone for a moment after a send, before the screen closes. */
  draft?: Draft;
  friend: Friend;
  origin: Origin;
  onSent: () => void;
  onClose: () => void;
}

export function Sealing({ draft, friend, origin, onSent, onClose }: Props) {
  const sending = useSendLetter();
  const now = useNow();
  const { duration } = planTrip(origin.city, friend.city);
  const isLocating = origin.source === 'searching';

  function finish() {
    onClose();
    onSent();
  }

  return (
    <Sheet title="Seal this letter?" onClose={onClose}>
      <PersonRow person={friend} />
      {isLocating ? (
        <Note>Finding your city…</Note>
      ) : (
        <Facts
          facts={[
            ['From', origin.city.name],
            ['By snail', formatCountdown(duration)],
            ['Arrives', formatMoment(now + duration, now)],
          ]}
        />
      )}
      <Text tone="softInk">
        Once it is sealed, nobody can change it, call it back or open it early.
      </Text>
      <Failure error={sending.error} />
      <Note>
        {isRefusal(sending.error, 'daily-limit') &&
          `They set off again ${formatMoment(nextUtcMidnight(now), now, 'mid-sentence')}. Your draft is kept.`}
      </Note>
      <Button
        label="Send it"
        busy={sending.isPending || isLocating}
        onPress={() =>
          draft &&
          sending.mutate(
            { ...draft, origin: origin.city },
            { onSuccess: finish },
          )
        }
      />
      <Button look="plain" label="Keep writing" onPress={onClose} />
    </Sheet>
  );
}
