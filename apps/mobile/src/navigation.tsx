import type { Direction, RailKind } from '@lailo/transit';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CoachScreen, type CoachParams } from './features/coach/CoachScreen.tsx';
import { FavouritesScreen } from './features/favourites/FavouritesScreen.tsx';
import { MetroScreen } from './features/metro/MetroScreen.tsx';
import { MetroStationScreen } from './features/metro/MetroStationScreen.tsx';
import { NearbyScreen, type NearbyParams } from './features/nearby/NearbyScreen.tsx';
import { ItineraryScreen, type ItineraryParams } from './features/plan/ItineraryScreen.tsx';
import { PlanScreen, type PlanParams } from './features/plan/PlanScreen.tsx';
import { RailScreen } from './features/rail/RailScreen.tsx';
import { RailStationScreen } from './features/rail/RailStationScreen.tsx';
import { TrainScreen, type TrainParams } from './features/rail/TrainScreen.tsx';
import { RouteScreen } from './features/route/RouteScreen.tsx';
import { SearchScreen } from './features/search/SearchScreen.tsx';
import { CreditsScreen } from './features/settings/CreditsScreen.tsx';
import { PrivacyScreen } from './features/settings/PrivacyScreen.tsx';
import { SettingsScreen } from './features/settings/SettingsScreen.tsx';
import { StopScreen } from './features/stop/StopScreen.tsx';
import { TimetableScreen } from './features/timetable/TimetableScreen.tsx';
import { TripScreen, type TripParams } from './features/timetable/TripScreen.tsx';
import { TabBar } from './shell/TabBar.tsx';

export type TabParams = {
  Nearby: NearbyParams;
  Search: undefined;
  Plan: PlanParams;
  Metro: undefined;
  Favourites: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Route: {
    routeId: string;
    direction?: Direction | undefined;
    patternId?: string | undefined;
    /** Any pole of the stop that the rider came from. */
    stopId?: string | undefined;
    visit?: number | undefined;
  };
  Stop: { stopId: string };
  Timetable: { routeId: string; patternId: string; order?: number | undefined };
  Trip: TripParams;
  Coach: CoachParams;
  Rail: { kind: RailKind; from?: string; to?: string } | undefined;
  Train: TrainParams;
  RailStation: { kind: RailKind; stationId: string };
  MetroStation: { stationId: string };
  Itinerary: ItineraryParams;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how useNavigation() learns our screens
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();
const OWN_HEADERS = { headerShown: false };

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Metro" component={MetroScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
    </Tab.Navigator>
  );
}

export function Screens(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="Stop" component={StopScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="Coach" component={CoachScreen} />
      <Stack.Screen name="Rail" component={RailScreen} />
      <Stack.Screen name="Train" component={TrainScreen} />
      <Stack.Screen name="RailStation" component={RailStationScreen} />
      <Stack.Screen name="MetroStation" component={MetroStationScreen} />
      <Stack.Screen name="Itinerary" component={ItineraryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
