import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { api } from '@/domain/api';
import type { Person } from '@/domain/models';
import { Choice } from '@/src/components/ui/choice';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { FormField } from '@/src/components/ui/form-field';
import { Note } from '@/src/components/ui/note';
import { showNote } from '@/src/hooks/use-banner';
import { useReport } from '@/src/hooks/use-connections';
import { useSchemaForm } from '@/src/hooks/use-schema-form';

const REASONS = { spam: 'Spam', harassment: 'Harassment', other: 'Other' };

interface Props {
  person: Person;
  canBlock: boolean;
  onClose: () => void;
}

export function Report({
  person: { userId, handle },
  canBlock,
  onClose,
}: Props) {
  const report = useReport();
  const [alsoBlock, setAlsoBlock] = useState(false);
  const form = useSchemaForm({
    schema: api.reportUser.input,
    defaultValues: { userId, note: '' },
    onSubmit: (values) =>
      report.mutate({ ...values, alsoBlock }, { onSuccess: finish }),
  });
  const reason = useController({ control: form.control, name: 'reason' });

  function finish() {
    showNote('Report sent. Thank you');
    onClose();
  }

  return (
    <ConfirmSheet
      isDangerous
      title={`Report @${handle}?`}
      explanation="A moderator reads your report. This person is not told, and letters under way still arrive unless you block them."
      confirmLabel="Send report"
      attempt={report}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(REASONS).map(([value, label]) => (
          <Choice
            key={value}
            role="radio"
            label={label}
            checked={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </View>
      <Note tone="error">{reason.fieldState.error?.message}</Note>
      <FormField
        multiline
        control={form.control}
        name="note"
        label="Note (optional, up to 500 characters)"
        style={styles.note}
      />
      {canBlock && (
        <Choice
          role="checkbox"
          label="Block them as well"
          checked={alsoBlock}
          onPress={() => setAlsoBlock(!alsoBlock)}
        />
      )}
      <Note>
        {alsoBlock && 'Their unopened letters to you will be hidden for good.'}
      </Note>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 80, verticalAlign: 'top' },
});
