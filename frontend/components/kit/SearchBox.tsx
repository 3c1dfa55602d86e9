import { directionOf } from '@diwan/contract/wording';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { direction } from '@/device/direction';
import { t } from '@/locales';
import { fonts } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { inputScript } from './Text';

interface SearchBoxProps {
  onSearch: (typed: string) => void;
  /** Adds a button that ends the search. The box then also takes the focus when it appears. */
  onClose?: () => void;
}

export function SearchBox({ onSearch, onClose }: SearchBoxProps): ReactElement {
  const palette = usePalette();
  const [script, setScript] = useState(direction);
  return (
    <View className="mx-3 my-2 flex-row items-center gap-2 rounded-control bg-surface-container-highest ps-3">
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={palette.onSurfaceVariant}
        autoFocus={onClose !== undefined}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(typed) => {
          setScript(directionOf(typed) ?? direction);
          onSearch(typed);
        }}
        className="min-h-11 min-w-0 flex-1 text-on-surface web:outline-none"
        style={{ fontFamily: fonts.regular, fontSize: 16, ...inputScript(script) }}
      />
      {onClose && (
        <IconButton
          icon={X}
          size={18}
          color="onSurfaceVariant"
          label={t('common.closeSearch')}
          onPress={() => {
            onSearch('');
            onClose();
          }}
        />
      )}
    </View>
  );
}
