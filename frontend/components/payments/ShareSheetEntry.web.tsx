import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/kit/Loaded';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';
import type { ShareSheetProps } from './ShareSheet';

/**
 * Keeps the sheet's animation, gesture and QR libraries out of the web app's first load. React's
 * `lazy` would crash the screen on a failed download, and never try again.
 */
export function ShareSheetEntry(props: ShareSheetProps): ReactElement {
  const [loaded, setLoaded] = useState<{ ShareSheet: ComponentType<ShareSheetProps> }>();
  const giveUp = useEffectEvent(() => {
    toast(t('payments.sheetNotLoaded'));
    props.onClosed();
  });
  useEffect(() => {
    import('./ShareSheet').then(setLoaded, () => giveUp());
  }, []);

  if (loaded) return <loaded.ShareSheet {...props} />;
  return (
    <View className="absolute inset-x-0 bottom-0">
      <Spinner />
    </View>
  );
}
