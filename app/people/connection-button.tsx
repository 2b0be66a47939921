import type { Contact } from '@/domain/models';
import { explain } from '@/domain/refusals';
import { Button } from '@/src/components/ui/button';
import { showNote } from '@/src/hooks/use-banner';
import { useConnectionAction } from '@/src/hooks/use-connections';

const LABELS = {
  accept: 'Accept',
  decline: 'Decline',
  cancel: 'Cancel',
  unblock: 'Unblock',
};

interface Props {
  action: keyof typeof LABELS;
  person: Contact;
}

/** A one-tap action on a row. A failure goes to the banner, since the row may be gone by then. */
export function ConnectionButton({
  action,
  person: { userId, handle },
}: Props) {
  const { mutateAsync, isPending, variables } = useConnectionAction();
  return (
    <Button
      compact
      look={action === 'accept' ? 'primary' : 'secondary'}
      label={LABELS[action]}
      aria-label={`${LABELS[action]} @${handle}`}
      busy={isPending && variables.userId === userId}
      onPress={() =>
        mutateAsync({ userId, action }).catch((error: unknown) =>
          showNote(explain(error)),
        )
      }
    />
  );
}
