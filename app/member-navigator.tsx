import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { invitePath } from '@/domain/handles';
import { useAlerts } from '@/src/hooks/use-alerts';
import { useChanges } from '@/src/hooks/use-changes';
import { useClockSync } from '@/src/hooks/use-clock';
import { MemberContext, type Member } from '@/src/hooks/use-member';
import { useFinishedSignUp } from '@/src/hooks/use-sign-up';
import { useStoredData } from '@/src/hooks/use-stored-data';
import { Banners } from './banners';
import { Compose } from './letter/compose';
import { Journey } from './letter/journey';
import { Read } from './letter/read';
import { Navigation, screenOptions } from './navigation';
import { memberLinks, type MemberRoutes } from './routes';
import { HomeCity } from './settings/home-city';
import { Settings } from './settings/settings';
import { TabNavigator } from './tabs/tab-navigator';

const Stack = createNativeStackNavigator<MemberRoutes>();

const byLetter = ({ params }: { params: { letterId: string } }) =>
  params.letterId;

/** A component of its own, so that its updates do not draw the screens again. */
function KeepInStep() {
  useClockSync();
  useChanges();
  useAlerts();
  return null;
}

export function MemberNavigator({ member }: { member: Member }) {
  const { invite } = useFinishedSignUp();
  const drafts = useStoredData(member.userId);
  const context = useMemo(
    () => drafts && { ...member, drafts },
    [drafts, member],
  );
  if (!context) return null;

  return (
    <MemberContext value={context}>
      <KeepInStep />
      <Navigation
        links={memberLinks}
        overlay={<Banners />}
        initialState={
          invite ? getStateFromPath(invitePath(invite), memberLinks) : undefined
        }
      >
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Compose" component={Compose} />
          <Stack.Screen name="Journey" component={Journey} getId={byLetter} />
          <Stack.Screen name="Read" component={Read} getId={byLetter} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Screen name="HomeCity" component={HomeCity} />
        </Stack.Navigator>
      </Navigation>
    </MemberContext>
  );
}
