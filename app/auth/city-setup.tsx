import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { isRefusal } from '@/domain/refusals';
import { SignUpStep } from '@/src/components/account/sign-up-step';
import { Button } from '@/src/components/ui/button';
import { Failure } from '@/src/components/ui/failure';
import { useSignUp } from '@/src/hooks/use-sign-up';
import type { SetupRoutes } from '../routes';
import { CityPicker, useCityChoice } from './city-picker';

export function CitySetup({
  navigation,
}: NativeStackScreenProps<SetupRoutes, 'CitySetup'>) {
  const { names, createProfile } = useSignUp();
  const choice = useCityChoice();

  function save() {
    if (!names || !choice.town) return;
    createProfile.mutate(
      { ...names, city: choice.town },
      {
        onError: (error) =>
          isRefusal(error, 'handle-taken') && navigation.goBack(),
      },
    );
  }

  return (
    <SignUpStep
      step={4}
      title="Your home city"
      subtitle="This is where the snails will bring your letters."
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Failure error={createProfile.error} />
          <Button
            leadsOn
            label="Save"
            disabled={!choice.town}
            busy={createProfile.isPending}
            onPress={save}
          />
        </>
      }
    >
      <CityPicker choice={choice} />
    </SignUpStep>
  );
}
