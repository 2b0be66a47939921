import { StyleSheet, TextInput } from 'react-native';
import { colors, space, type } from '@/src/theme';

interface Props {
  addressee: string;
  body: string;
  onChange: (body: string) => void;
}

/** It has no `maxLength`: that would cut a long paste, and it counts the wrong units. */
export function WritingPaper({ addressee, body, onChange }: Props) {
  return (
    <TextInput
      multiline
      autoFocus
      aria-label="Your letter"
      placeholder={`Dear ${addressee},`}
      placeholderTextColor={colors.quiet}
      value={body}
      onChangeText={onChange}
      style={styles.paper}
    />
  );
}

const styles = StyleSheet.create({
  paper: {
    ...type.letter,
    flex: 1,
    minHeight: 120,
    paddingVertical: space.xs,
    color: colors.ink,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
