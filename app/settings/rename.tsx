import * as z from '@/domain/zod';
import { displayName } from '@/domain/fields';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { FormField } from '@/src/components/ui/form-field';
import { useUpdateProfile } from '@/src/hooks/use-account';
import { useMember } from '@/src/hooks/use-member';
import { useSchemaForm } from '@/src/hooks/use-schema-form';

const schema = z.object({ displayName });

export function Rename({ onClose }: { onClose: () => void }) {
  const { profile } = useMember();
  const update = useUpdateProfile();
  const form = useSchemaForm({
    schema,
    defaultValues: { displayName: profile.displayName },
    onSubmit: (fields) => update.mutate(fields, { onSuccess: onClose }),
  });

  return (
    <ConfirmSheet
      title="Your name"
      explanation="Letters already sent keep the name that they left with."
      confirmLabel="Save"
      attempt={update}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        onSubmitEditing={form.submit}
      />
    </ConfirmSheet>
  );
}
