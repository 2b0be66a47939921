import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { WHOLE_SNAIL } from './art';
import { canvasOfWidth, Drawing } from './drawing';
import { Track } from './track';
import { Vessel } from './vessel';

const SNAIL = canvasOfWidth(38);

interface Props {
  progress: number;
  atSea: boolean;
}

/** A progress bar for a list row, with a small still snail on it. */
export function SnailProgress({ progress, atSea }: Props) {
  return (
    <View aria-hidden style={styles.bar}>
      <Track progress={progress}>
        <View testID="small-snail" style={SNAIL}>
          <Vessel atSea={atSea}>
            <Drawing strokes={WHOLE_SNAIL} />
          </Vessel>
        </View>
      </Track>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SNAIL.height,
    paddingBottom: space.xs,
    paddingRight: space.md,
  },
});
