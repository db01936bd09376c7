import type { Message } from '@fullchair/domain';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { pathOf } from '@/lib/navigation';
import { openUrl } from '@/lib/other-apps';

const URL_PATTERN = /(https?:\/\/[^\s]*[^\s.,!?)])/;

/** Our own booking links open inside the app. */
function follow(url: string): void {
  const path = pathOf(url);
  if (/^\/(t\/[0-9a-f]{12}|p\/[a-z0-9-]+)$/.test(path)) router.push(path);
  else openUrl(url);
}

export function Bubble({
  text,
  isMine,
  children,
}: PropsWithChildren<Pick<Message, 'text' | 'isMine'>>): ReactNode {
  const tone = isMine ? 'onHero' : 'ink';
  return (
    <View
      className={`my-1 max-w-[84%] gap-1 ${isMine ? 'items-end self-end' : 'items-start self-start'}`}
    >
      <View
        className={`max-w-full rounded-card px-4 py-2.5 ${isMine ? 'rounded-br-md bg-hero' : 'rounded-bl-md bg-panel'}`}
      >
        <Text selectable tone={tone}>
          {text.split(URL_PATTERN).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text
                key={index}
                role="link"
                tone={tone}
                className="underline"
                onPress={() => follow(part)}
              >
                {part}
              </Text>
            ),
          )}
        </Text>
      </View>
      {children}
    </View>
  );
}
