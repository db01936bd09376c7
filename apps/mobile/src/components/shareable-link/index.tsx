import { LIGHT_COLORS } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/button';
import { Hint } from '@/components/text';
import { copyText } from '@/lib/copy-text';
import { shareText } from '@/lib/sharing';

export function ShareableLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  // The button confirms too, because a toast is drawn under an open sheet.
  const [isCopied, setCopied] = useState(false);

  return (
    <View className="gap-4">
      <View
        role="img"
        aria-label={t('common.qrCode')}
        className="self-center overflow-hidden rounded-card border border-divider"
      >
        {/* Dark on light in both themes, since some cameras can't read the reverse. */}
        <QRCode
          value={url}
          size={216}
          quietZone={20}
          color={LIGHT_COLORS.brand}
          backgroundColor={LIGHT_COLORS.page}
        />
      </View>
      <Hint selectable numberOfLines={1} className="text-center">
        {url}
      </Hint>
      <View className="flex-row gap-3">
        <Button
          look="outline"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t('common.copy')}
          onPress={() => copyText(url).then(() => setCopied(true))}
          className="flex-1"
        />
        <Button
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(url)}
          className="flex-1"
        />
      </View>
    </View>
  );
}
