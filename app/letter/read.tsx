import { useEffect } from 'react';
import { addressLine, correspondentOf } from '@/domain/models';
import { LetterPage } from '@/src/components/letters/letter-page';
import { SealBreaking } from '@/src/components/letters/seal-breaking';
import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { Waiting } from '@/src/components/ui/waiting';
import { useNow } from '@/src/hooks/use-clock';
import { useLetter } from '@/src/hooks/use-letter';
import { useMember } from '@/src/hooks/use-member';
import { OptionsButton } from '../people/options-button';
import type { ScreenProps } from '../routes';
import { useLeaveWhenGone } from './use-leave-when-gone';

export function Read({ navigation, route }: ScreenProps<'Read'>) {
  const { letterId } = route.params;
  const { userId } = useMember();
  const { query, isFirstOpening, isSealed, isGone } = useLetter(letterId);
  const letter = query.data;
  const now = useNow();
  const goBack = () => navigation.goBack();

  useLeaveWhenGone(isGone);
  useEffect(() => {
    if (isSealed) navigation.replace('Journey', { letterId });
  }, [isSealed, letterId, navigation]);

  if (!letter) {
    return (
      <Screen title="Letter" onBack={goBack}>
        <Waiting
          query={query}
          offlineMessage="Opening a new letter needs the network. It will open when you are back online."
        />
      </Screen>
    );
  }
  const other = correspondentOf(letter, userId);
  return (
    <Screen
      title={addressLine(letter, userId)}
      subtitle={`@${other.handle}`}
      onBack={goBack}
      actions={<OptionsButton envelope={letter} />}
      footer={
        <Button
          icon="create-outline"
          label={letter.from.userId === userId ? 'Write again' : 'Reply'}
          onPress={() =>
            navigation.navigate('Compose', {
              friendId: other.userId,
            })
          }
        />
      }
    >
      <LetterPage letter={letter} now={now} />
      {isFirstOpening && <SealBreaking />}
    </Screen>
  );
}
