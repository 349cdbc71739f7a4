import { Tabs } from 'expo-router/js-tabs';

import { ErrorScreen } from '@/components/navigation/ErrorScreen';
import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      unstable_screenErrorBoundary={ErrorScreen}
    />
  );
}
