import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { REFUSAL_MESSAGES } from '@/domain/refusals';
import { showNote } from '@/src/hooks/use-banner';
import type { ScreenProps } from '../routes';

/** A letter that was hidden or deleted leads to the Mailbox, with a note. */
export function useLeaveWhenGone(isGone: boolean) {
  const navigation = useNavigation<ScreenProps<'Read'>['navigation']>();
  useFocusEffect(
    useCallback(() => {
      if (!isGone) return;
      showNote(REFUSAL_MESSAGES['no-such-letter']);
      navigation.popTo('Tabs', { screen: 'Mailbox' });
    }, [isGone, navigation]),
  );
}
