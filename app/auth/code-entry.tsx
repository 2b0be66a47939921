import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useActionState, startTransition } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/domain/api';
import { code } from '@/domain/fields';
import { explain } from '@/domain/refusals';
import { SignUpStep } from '@/src/components/account/sign-up-step';
import { Button } from '@/src/components/ui/button';
import { FormField } from '@/src/components/ui/form-field';
import { Note } from '@/src/components/ui/note';
import { useSchemaForm } from '@/src/hooks/use-schema-form';
import { useSignIn } from '@/src/hooks/use-sign-in';
import { type } from '@/src/theme';
import type { SignInRoutes } from '../routes';

type Resent = { tone: 'success' | 'error'; text: string } | undefined;

export function CodeEntry({
  navigation,
}: NativeStackScreenProps<SignInRoutes, 'CodeEntry'>) {
  const { email, requestCode, signIn } = useSignIn();
  const form = useSchemaForm({
    schema: api.verifyCode.input,
    defaultValues: { email, code: '' },
    blame: 'code',
    onSubmit: signIn,
  });
  const [resent, resend, isResending] = useActionState<Resent>(
    () =>
      requestCode(email).then(
        () => ({ tone: 'success', text: 'A new code is on its way' }),
        (error: unknown) => ({ tone: 'error', text: explain(error) }),
      ),
    undefined,
  );

  return (
    <SignUpStep
      step={2}
      title="Check your email"
      subtitle={`Enter the 6-digit code that we sent to ${email}`}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          leadsOn
          label="Continue"
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(typed) => code.safeParse(typed).success && form.submit()}
        onSubmitEditing={form.submit}
        style={styles.digits}
      />
      <Button
        look="plain"
        label="Send a new code"
        busy={isResending}
        onPress={() => startTransition(resend)}
      />
      <Note tone={resent?.tone}>{resent?.text}</Note>
    </SignUpStep>
  );
}

const styles = StyleSheet.create({
  digits: { ...type.title, textAlign: 'center', letterSpacing: 8 },
});
