import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@/domain/models';
import { TrailRow } from '@/src/components/letters/trail-row';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { List, section } from '@/src/components/ui/list';
import { Screen } from '@/src/components/ui/screen';
import { Waiting } from '@/src/components/ui/waiting';
import { useNow } from '@/src/hooks/use-clock';
import { useMember } from '@/src/hooks/use-member';
import { useRefreshTrail, useTrail } from '@/src/hooks/use-trail';
import { space } from '@/src/theme';
import type { TabProps } from '../routes';
import { TrailFilter } from './trail-filter';

export function SnailTrail({ navigation }: TabProps<'SnailTrail'>) {
  const { userId } = useMember();
  const [friend, setFriend] = useState<Person>();
  const [isFiltering, setIsFiltering] = useState(false);
  const query = useTrail(friend?.userId);
  const refresh = useRefreshTrail();
  const now = useNow();
  const letters = query.data ?? [];

  // A sent letter joins the trail with no mark, which would be a read receipt, so each visit asks.
  useEffect(() => {
    void refresh();
    return navigation.addListener('tabPress', () => void refresh());
  }, [navigation, refresh]);

  return (
    <Screen title="Snail Trail" refreshError={query.data && query.error}>
      {(friend !== undefined || letters.length > 0) && (
        <View style={styles.filter}>
          <Button
            compact
            look="secondary"
            icon="filter"
            label={friend?.displayName ?? 'Everyone'}
            aria-label={`Filter by friend: ${friend?.displayName ?? 'Everyone'}`}
            onPress={() => setIsFiltering(true)}
          />
        </View>
      )}
      <List
        key={friend?.userId}
        sections={[
          section({
            items: letters,
            keyOf: ({ id }) => id,
            render: (letter) => (
              <TrailRow
                letter={letter}
                readerId={userId}
                now={now}
                onPress={() =>
                  navigation.navigate('Read', { letterId: letter.id })
                }
              />
            ),
          }),
        ]}
        onRefresh={refresh}
        onEndReached={query.loadMore}
        ListFooterComponent={
          query.hasNextPage ? (
            <Waiting
              query={query}
              offlineMessage="Older letters need the network."
            />
          ) : null
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="albums-outline"
              message="Opened letters collect here."
              action={{
                label: 'Write a letter',
                onPress: () => navigation.navigate('Compose'),
              }}
            />
          ) : (
            <Waiting query={query} />
          )
        }
      />
      {isFiltering && (
        <TrailFilter onPick={setFriend} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    alignItems: 'flex-start',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
});
