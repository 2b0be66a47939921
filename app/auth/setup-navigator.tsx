import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSignUp } from '@/src/hooks/use-sign-up';
import { Navigation, screenOptions } from '../navigation';
import { setupLinks, stackOf, type SetupRoutes } from '../routes';
import { CitySetup } from './city-setup';
import { HandleSetup } from './handle-setup';

const Stack = createNativeStackNavigator<SetupRoutes>();

export function SetupNavigator() {
  const { names } = useSignUp();
  return (
    <Navigation
      links={setupLinks}
      initialState={
        names ? stackOf('HandleSetup', 'CitySetup') : stackOf('HandleSetup')
      }
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="HandleSetup" component={HandleSetup} />
        <Stack.Screen name="CitySetup" component={CitySetup} />
      </Stack.Navigator>
    </Navigation>
  );
}
