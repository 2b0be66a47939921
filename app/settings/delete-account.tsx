import { api } from '@/domain/api';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { FormField } from '@/src/components/ui/form-field';
import { useDeleteAccount } from '@/src/hooks/use-account';
import { useSchemaForm } from '@/src/hooks/use-schema-form';

export function DeleteAccount({ onClose }: { onClose: () => void }) {
  const deletion = useDeleteAccount();
  const form = useSchemaForm({
    schema: api.deleteAccount.input,
    defaultValues: { confirm: '' },
    onSubmit: deletion.mutate,
  });

  return (
    <ConfirmSheet
      isDangerous
      title="Delete your account?"
      explanation="Your friendships and every letter that you sent or received are removed for good, for your friends too. Your handle becomes free after 30 days."
      confirmLabel="Delete account"
      attempt={deletion}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="confirm"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
