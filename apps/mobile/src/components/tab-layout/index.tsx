import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { createContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Count } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';

export const TAB_BAR_ROOM = 104;
export const InTabs = createContext(false);

export interface Tab {
  name: string;
  label: string;
  icon: 'home' | 'calendar' | 'people' | 'chatbubble' | 'storefront' | 'search' | 'person';
  unread?: number;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-[32px] border border-divider bg-raised px-1.5"
      style={{ bottom: Math.max(insets.bottom, 14), boxShadow: '0 6px 24px rgba(0, 0, 0, 0.14)' }}
    >
      {tabs.map(({ name, label, icon, unread }) => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? 'brand' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={joinWithDots(label, Boolean(unread) && t('messages.unread', { count: unread }))}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            className="h-16 flex-auto items-center justify-center gap-0.5"
          >
            <View>
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={tone} />
              {unread ? (
                <View className="absolute -top-1.5 left-3.5">
                  <Count value={unread} />
                </View>
              ) : null}
            </View>
            <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <InTabs value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabs>
  );
}

/** On the web a tab that is out of sight would otherwise still take the keyboard's focus. */
function WhileFocused({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ flex: 1, display: useIsFocused() || Platform.OS !== 'web' ? 'flex' : 'none' }}>
      {children}
    </View>
  );
}
