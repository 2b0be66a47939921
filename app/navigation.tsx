import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerProps,
  type ParamListBase,
} from '@react-navigation/native';
import { markFirstScreen } from '@/src/hooks/use-launch';
import { linkPrefixes } from '@/src/lib/links';
import { colors } from '@/src/theme';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.paper,
    primary: colors.ink,
  },
};

// A fixed title keeps names out of the browser's history.
const documentTitle = { enabled: false };

/** Screens draw their own header. */
export const screenOptions = { headerShown: false };

interface Props<Routes extends ParamListBase> extends Pick<
  NavigationContainerProps,
  'initialState' | 'children'
> {
  links: LinkingOptions<Routes>['config'];
}

export function Navigation<Routes extends ParamListBase>({
  links,
  ...rest
}: Props<Routes>) {
  return (
    <NavigationContainer
      {...rest}
      theme={theme}
      documentTitle={documentTitle}
      linking={{ prefixes: linkPrefixes, config: links }}
      onReady={markFirstScreen}
    />
  );
}
