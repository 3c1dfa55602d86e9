import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/locales';
import { IconButton } from '../Button';

/** Lies over the free end of a `FieldFace`. */
export function ClearButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  return (
    <View className="absolute end-1 top-[9px] z-10">
      <IconButton
        icon={X}
        size={18}
        color="onSurfaceVariant"
        label={t('common.clear', { name })}
        onPress={onPress}
      />
    </View>
  );
}
