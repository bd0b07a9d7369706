import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/navigation/tab-bar';
import { useBadges } from '@/hooks/use-badges';

export default function TabsLayout(): ReactNode {
  const badges = useBadges();
  const messagesBadge = badges.pack_request_count + badges.unread_message_count;
  const moreBadge = badges.unread_reply_count > 0 ? '' : undefined;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home' }} />
      <Tabs.Screen name="map" options={{ title: 'Map' }} />
      <Tabs.Screen name="pack" options={{ title: 'Pack' }} />
      <Tabs.Screen name="search" options={{ title: 'Search' }} />
      <Tabs.Screen name="messages" options={{ title: 'Messages', tabBarBadge: messagesBadge }} />
      <Tabs.Screen name="more" options={{ title: 'More', tabBarBadge: moreBadge }} />
    </Tabs>
  );
}
