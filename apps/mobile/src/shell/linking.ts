import { callOfLink, LINK_SCHEME, parseLink, type Link } from '@lailo/contract';
import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import type { StackParams } from '../navigation.tsx';

const TABS = {
  nearby: 'Nearby',
  search: 'Search',
  plan: 'Plan',
  metro: 'Metro',
  favourites: 'Favourites',
};
const SCREENS = { coach: 'Coach', rail: 'Rail', settings: 'Settings' } as const;

function overTabs<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): PartialState<NavigationState> {
  return { routes: [{ name: 'Tabs' }, { name, ...(params && { params }) }] };
}

function stateOf(link: Link): PartialState<NavigationState> {
  switch (link.to) {
    case 'route':
      return overTabs('Route', callOfLink(link));
    case 'stop':
      return overTabs('Stop', { stopId: link.id });
    case 'coach':
    case 'rail':
    case 'settings':
      return overTabs(SCREENS[link.to]);
    default:
      return { routes: [{ name: 'Tabs', state: { routes: [{ name: TABS[link.to] }] } }] };
  }
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [`${LINK_SCHEME}://`],
  config: { initialRouteName: 'Tabs', screens: {} },
  // React Native forgets the link that opens the app if the watch had already started its code.
  ...(Platform.OS === 'ios' && {
    getInitialURL: async () => getLinkingURL() || Linking.getInitialURL(),
  }),
  getStateFromPath(path) {
    const link = parseLink(path);
    return link && stateOf(link);
  },
  // Links only lead in. A screen's parameters can hold places, which stay out of any address.
  getPathFromState: () => '/',
};
