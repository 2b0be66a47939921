import { useState } from 'react';
import { View } from 'react-native';
import { MINUTE } from '@/domain/time';
import { Field } from '@/src/components/ui/field';
import { Icon } from '@/src/components/ui/icon';
import { Note } from '@/src/components/ui/note';
import { Row } from '@/src/components/ui/row';
import { Waiting } from '@/src/components/ui/waiting';
import {
  useCurrentTown,
  useTownSearch,
  type Town,
} from '@/src/hooks/use-places';

const areaOf = ({ name, region, country }: Town) =>
  region && region !== name ? `${region}, ${country}` : country;

/** The town that was picked from the list or, until one is, the one that the device is in. */
export function useCityChoice() {
  const detected = useCurrentTown(MINUTE);
  const [picked, pick] = useState<Town>();
  return {
    town: picked ?? detected.data,
    isLocating: detected.isPending,
    pick,
  };
}

function ChosenTown({
  town,
  isLocating,
}: Omit<ReturnType<typeof useCityChoice>, 'pick'>) {
  if (town) {
    return (
      <Row
        leading={<Icon name="location" />}
        title={town.name}
        subtitle={areaOf(town)}
        trailing={<Icon name="checkmark-circle" tone="success" />}
      />
    );
  }
  return (
    <Row
      leading={<Icon name="location-outline" tone="quiet" />}
      title={isLocating ? 'Finding your city…' : 'Location unavailable'}
      subtitle="You can search for it instead"
    />
  );
}

export function CityPicker({
  choice: { town, isLocating, pick },
}: {
  choice: ReturnType<typeof useCityChoice>;
}) {
  const [typed, setTyped] = useState('');
  const { query, towns, isCurrent } = useTownSearch(typed);

  function choose(chosen: Town) {
    pick(chosen);
    setTyped('');
  }

  return (
    <>
      <Field
        label="Search for a city"
        icon="search"
        placeholder="Town or city"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => towns?.[0] && choose(towns[0])}
      />
      {typed.trim() === '' ? (
        <>
          <ChosenTown town={town} isLocating={isLocating} />
          <Note>
            Friends see your city. Your exact position never reaches us.
          </Note>
        </>
      ) : (
        <View>
          {!towns && <Waiting query={query} />}
          {towns?.map((found) => (
            <Row
              key={found.id}
              title={found.name}
              subtitle={areaOf(found)}
              onPress={() => choose(found)}
            />
          ))}
          <Note>
            {towns?.length === 0 &&
              isCurrent &&
              'No town by that name. Try the nearest one with 5,000 people or more.'}
          </Note>
        </View>
      )}
    </>
  );
}
