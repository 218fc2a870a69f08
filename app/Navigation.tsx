import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/shell/Recovery';
import { TabBar } from '@/components/shell/TabBar';
import type { StackRoutes, TabRoutes } from '@/constants/routes';
import { APP_NAME } from '@/constants/wording';
import { useOpenedParked } from '@/hooks/useOpenedParked';
import { useOutsideEvents } from '@/hooks/useOutsideEvents';
import { useListsReadAhead } from '@/hooks/usePagedList';
import { usePalette } from '@/hooks/usePalette';

import { ActiveSession } from './screens/ActiveSession';
import { Capture } from './screens/Capture';
import { CarDirection } from './screens/CarDirection';
import { ChoosePlan } from './screens/ChoosePlan';
import { EditTime } from './screens/EditTime';
import { FeeDetails } from './screens/FeeDetails';
import { FeePlans } from './screens/FeePlans';
import { FullMap } from './screens/FullMap';
import { Interstitial } from './screens/Interstitial';
import { MemoPhoto } from './screens/MemoPhoto';
import { ParkHere } from './screens/ParkHere';
import { PastSession } from './screens/PastSession';
import { PastSessions } from './screens/PastSessions';
import { PlanEditor } from './screens/PlanEditor';
import { Preferences } from './screens/Preferences';
import { SignReview } from './screens/SignReview';
import { SpotEditor } from './screens/SpotEditor';
import { TicketReview } from './screens/TicketReview';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
    >
      <Tab.Screen name="ParkHere" component={ParkHere} />
      <Tab.Screen name="PastSessions" component={PastSessions} />
      <Tab.Screen name="FeePlans" component={FeePlans} />
      <Tab.Screen name="Preferences" component={Preferences} />
    </Tab.Navigator>
  );
}

/** Apart from the navigator, which a change to a list need not redraw. */
function ReadAhead(): null {
  useListsReadAhead();
  return null;
}

export function Navigation(): ReactElement {
  const palette = usePalette();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const initialState = useOpenedParked() ? { routes: [{ name: 'Tabs' }, { name: 'ActiveSession' }] } : undefined;
  useOutsideEvents(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      documentTitle={{ formatter: () => APP_NAME }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
    >
      <ReadAhead />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation: own }) => (
          <CrashGuard onLeave={() => own.goBack()}>{children}</CrashGuard>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ActiveSession" component={ActiveSession} />
        <Stack.Screen name="CarDirection" component={CarDirection} />
        <Stack.Screen name="FullMap" component={FullMap} />
        <Stack.Screen name="SpotEditor" component={SpotEditor} />
        <Stack.Screen name="ChoosePlan" component={ChoosePlan} />
        <Stack.Screen name="FeeDetails" component={FeeDetails} />
        <Stack.Screen name="PlanEditor" component={PlanEditor} />
        <Stack.Screen name="Capture" component={Capture} />
        <Stack.Screen name="SignReview" component={SignReview} />
        <Stack.Screen name="TicketReview" component={TicketReview} />
        <Stack.Screen name="PastSession" component={PastSession} />
        <Stack.Screen name="EditTime" component={EditTime} />
        <Stack.Screen name="MemoPhoto" component={MemoPhoto} />
        <Stack.Screen name="Interstitial" component={Interstitial} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
