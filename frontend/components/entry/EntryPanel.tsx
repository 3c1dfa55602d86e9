import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { currentLocale, t } from '@/locales';
import { chooseLook } from '@/stores/preferences';

/** The wordmark over a panel with deeply rounded top corners. */
export function EntryPanel({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const switchLanguage = (): void =>
    void chooseLook({ locale: currentLocale() === 'ar' ? 'en' : 'ar' });
  return (
    <ScrollView
      role="main"
      className="bg-secondary-container"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      <View className="items-end px-2" style={{ paddingTop: top + 8 }}>
        <Button kind="text" label={t('entry.otherLanguage')} onPress={switchLanguage} />
      </View>
      <View className="grow items-center justify-center px-4 pb-12 pt-4">
        <Text variant="wordmark" color="primary">
          {t('common.appName')}
        </Text>
        <Text color="onSecondaryContainer" align="center">
          {t('entry.tagline')}
        </Text>
      </View>
      <View
        className="grow gap-3 rounded-t-[48px] bg-surface-container px-6 pt-8"
        style={{ paddingBottom: bottom + 24 }}
      >
        <Text variant="display" color="primary" role="heading">
          {title}
        </Text>
        {children}
      </View>
    </ScrollView>
  );
}
