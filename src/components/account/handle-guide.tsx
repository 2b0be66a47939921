import { StyleSheet, View } from 'react-native';
import { HANDLE_RULES, tidyHandle, type Availability } from '@/domain/handles';
import { space } from '@/src/theme';
import { Button } from '../ui/button';
import { Note } from '../ui/note';

const AVAILABILITY: Record<Availability, string> = {
  unasked: 'Not in use by anyone else',
  taken: 'Not in use by anyone else',
  checking: 'Checking…',
  unreachable: 'Could not check whether it is free',
  free: 'Handle available',
};

interface Props {
  typed: string;
  availability: Availability;
  suggestions: string[];
  onPick: (handle: string) => void;
}

function Rule({ label, isMet }: { label: string; isMet: boolean }) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${isMet ? 'met' : 'not met'}`}
    >
      <Note
        tone={isMet ? 'success' : 'quiet'}
        icon={isMet ? undefined : 'ellipse-outline'}
      >
        {label}
      </Note>
    </View>
  );
}

/** Ticks off a handle's rules as they are met, and offers free handles when it is taken. */
export function HandleGuide({
  typed,
  availability,
  suggestions,
  onPick,
}: Props) {
  const handle = tidyHandle(typed);
  return (
    <View style={styles.guide}>
      {suggestions.length > 0 && (
        <View role="group" aria-label="Free handles" style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              compact
              look="secondary"
              label={`@${suggestion}`}
              onPress={() => onPick(suggestion)}
            />
          ))}
        </View>
      )}
      <View role="list" style={styles.guide}>
        {HANDLE_RULES.map(({ label, holds }) => (
          <Rule
            key={label}
            label={label}
            isMet={handle !== '' && holds(handle)}
          />
        ))}
        <Rule
          label={AVAILABILITY[availability]}
          isMet={availability === 'free'}
        />
      </View>
      <Note icon="lock-closed-outline">
        A handle is permanent: it cannot be changed later.
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: space.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
