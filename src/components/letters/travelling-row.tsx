import { wordsFor, type Place } from '@/domain/journey';
import type { Envelope } from '@/domain/models';
import { progressAt } from '@/domain/travel';
import { formatCountdown } from '@/src/lib/format';
import { SnailProgress } from '../snail/snail-progress';
import { Avatar } from '../ui/avatar';
import { Row } from '../ui/row';

interface Props {
  envelope: Envelope;
  isIncoming: boolean;
  now: number;
  place?: Place;
  onPress: () => void;
}

export function TravellingRow({
  envelope,
  isIncoming,
  now,
  place,
  onPress,
}: Props) {
  const { displayName } = isIncoming ? envelope.from : envelope.to;
  const route = isIncoming
    ? `From ${envelope.origin.name}`
    : `To ${envelope.destination.name}`;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      aside={formatCountdown(envelope.arrivesAt - now)}
      subtitle={place ? `${route} · ${wordsFor(place).brief}` : route}
      onPress={onPress}
    >
      <SnailProgress
        progress={progressAt(envelope, now)}
        atSea={place?.kind === 'sea'}
      />
    </Row>
  );
}
