import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { GamesScreen } from '../games/GamesScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LearnScreen } from '../learn/LearnScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Learn" getComponent={() => LearnScreen} />
      <Tabs.Screen name="Games" getComponent={() => GamesScreen} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tabs.Navigator>
  );
}
