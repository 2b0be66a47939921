import { useMemo } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { addressLine, correspondentOf } from '@/domain/models';
import { hasArrived, isLongHaul } from '@/domain/travel';
import { AlongTheWay } from '@/src/components/letters/along-the-way';
import { ArrivedCard } from '@/src/components/letters/arrived-card';
import { JourneyStatus } from '@/src/components/letters/journey-status';
import { Facts } from '@/src/components/ui/facts';
import { IconButton } from '@/src/components/ui/icon-button';
import { Note } from '@/src/components/ui/note';
import { Page, Screen } from '@/src/components/ui/screen';
import { usePullToRefresh } from '@/src/components/ui/use-pull-to-refresh';
import { Waiting } from '@/src/components/ui/waiting';
import { useIsOnScreen, useNow } from '@/src/hooks/use-clock';
import { unlessOffline } from '@/src/hooks/use-device';
import { useEnvelope } from '@/src/hooks/use-mailbox';
import { useMember } from '@/src/hooks/use-member';
import { useWhereabouts } from '@/src/hooks/use-places';
import { formatMoment, formatNumber } from '@/src/lib/format';
import { OptionsButton } from '../people/options-button';
import type { ScreenProps } from '../routes';
import { useLeaveWhenGone } from './use-leave-when-gone';

export function Journey({ navigation, route }: ScreenProps<'Journey'>) {
  const { letterId } = route.params;
  const { userId } = useMember();
  const { query, envelope, isUnlisted } = useEnvelope(letterId);
  const now = useNow(useMemo(() => envelope && [envelope], [envelope]));
  const whereabouts = useWhereabouts(envelope, now);
  const isOnScreen = useIsOnScreen();
  const pull = usePullToRefresh(unlessOffline(query.refetch));
  const goBack = () => navigation.goBack();

  const isMine = envelope?.from.userId === userId;
  const isThere = envelope !== undefined && hasArrived(envelope, now);
  useLeaveWhenGone(isUnlisted && !(isMine && isThere));

  if (!envelope) {
    return (
      <Screen title="Letter" onBack={goBack}>
        <Waiting query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={addressLine(envelope, userId)}
      subtitle={`@${correspondentOf(envelope, userId).handle}`}
      refreshError={query.error}
      onBack={goBack}
      actions={
        <>
          {Platform.OS === 'web' && pull.onRefresh && (
            <IconButton
              icon="refresh"
              label="Refresh"
              onPress={pull.onRefresh}
            />
          )}
          <OptionsButton envelope={envelope} />
        </>
      }
      footer={
        isThere &&
        !isMine && (
          <ArrivedCard
            envelope={envelope}
            onOpen={() => navigation.replace('Read', { letterId })}
          />
        )
      }
    >
      <Page tabIndex={0} refreshControl={<RefreshControl {...pull} />}>
        <JourneyStatus
          envelope={envelope}
          now={now}
          whereabouts={whereabouts}
          isMoving={isOnScreen}
        />
        <Facts
          facts={[
            ['Distance', `${formatNumber(envelope.distanceKm)} km`],
            ['Sent', formatMoment(envelope.sentAt, now)],
            [
              isThere ? 'Arrival' : 'Arrives',
              formatMoment(envelope.arrivesAt, now),
            ],
          ]}
        />
        <Note>
          {isLongHaul(envelope) &&
            'No letter takes more than seven days, so on a way this long the snail has a tailwind.'}
        </Note>

        {whereabouts && (
          <AlongTheWay
            envelope={envelope}
            now={now}
            whereabouts={whereabouts}
          />
        )}
        <View style={styles.seal}>
          <Note icon="lock-closed-outline">
            {!isThere && 'Sealed until it arrives'}
          </Note>
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  seal: { marginTop: 'auto', alignSelf: 'center', maxWidth: '100%' },
});
