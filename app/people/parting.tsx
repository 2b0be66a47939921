import type { Person } from '@/domain/models';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { useConnectionAction } from '@/src/hooks/use-connections';

const WORDS = {
  remove: {
    verb: 'Remove',
    explanation:
      'Letters already under way still arrive. Neither of you can send a new one unless you connect again. They are not told.',
  },
  block: {
    verb: 'Block',
    explanation:
      'Their unopened letters to you, also those under way, are hidden for good. Yours to them still arrive. They cannot find you or write to you, and they are not told.',
  },
};

interface Props {
  action: keyof typeof WORDS;
  person: Person;
  onClose: () => void;
}

export function Parting({
  action,
  person: { userId, handle },
  onClose,
}: Props) {
  const change = useConnectionAction();
  const { verb, explanation } = WORDS[action];
  return (
    <ConfirmSheet
      isDangerous
      title={`${verb} @${handle}?`}
      explanation={explanation}
      confirmLabel={verb}
      attempt={change}
      onConfirm={() =>
        change.mutate({ userId, action }, { onSuccess: () => onClose() })
      }
      onClose={onClose}
    />
  );
}
