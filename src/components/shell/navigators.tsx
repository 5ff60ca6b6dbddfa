import { Redirect, Stack, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDesk } from '@/hooks/useDesk';
import {
  SignedInContext,
  useHasSession,
  useIdentity,
  useIdentityRefresh,
  useSignedIn,
} from '@/hooks/useIdentity';
import { colors } from '@/theme/tokens';
import { BackgroundWork } from './BackgroundWork';
import { mayOpen } from './places';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

interface GuardProps {
  route: { name: string };
  children: ReactNode;
}

/** Sends a role away from a screen that is not its own, however it got there. */
function RoleGuard({ route, children }: GuardProps): ReactNode {
  // A browser would let the keyboard reach the tabs that lie behind the one in view.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  if (!mayOpen(useIdentity().member.role, route.name)) return <Redirect href="/" />;
  return <View style={[styles.fill, hidden && styles.hidden]}>{children}</View>;
}

const guarded = (props: GuardProps): ReactElement => <RoleGuard {...props} />;

export function RootNavigator(): ReactNode {
  const hasSession = useHasSession();
  const atWork = useSignedIn() !== null;
  useIdentityRefresh();
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={atWork}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={hasSession && !atWork}>
        <Stack.Screen name="pick-location" />
      </Stack.Protected>
      <Stack.Protected guard={!hasSession}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      {/* A colleague may open their invite on a phone that someone is signed in on. */}
      <Stack.Screen name="join" />
      <Stack.Screen name="recover" />
    </Stack>
  );
}

export function AppNavigator(): ReactNode {
  const signedIn = useSignedIn();
  const desk = useDesk();
  if (!signedIn) return null;
  // The key drops what the screens hold in memory when the member or their role changes.
  return (
    <SignedInContext value={signedIn} key={`${signedIn.member.id} ${signedIn.member.role}`}>
      <View style={styles.beside}>
        {desk && <SideRail />}
        <View style={styles.fill}>
          <Stack screenOptions={screenOptions} screenLayout={guarded} />
        </View>
      </View>
      <BackgroundWork />
    </SignedInContext>
  );
}

export function TabNavigator(): ReactNode {
  const desk = useDesk();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={({ state }) => !desk && <TabBar route={state.routes[state.index]?.name ?? ''} />}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  beside: { flex: 1, flexDirection: 'row' },
});
