import { limits } from '@diwan/contract/limits';
import type { Task } from '@diwan/contract/tasks';
import { directionOf } from '@diwan/contract/wording';
import Eye from 'lucide-react-native/icons/eye';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { AttachButton } from '@/components/files/AttachButton';
import { UploadTray } from '@/components/files/UploadTray';
import { IconButton } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { Failure } from '@/components/kit/Notice';
import { inputScript, Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { direction } from '@/device/direction';
import { useReplyBox } from '@/hooks/tasks/useReplyBox';
import { t } from '@/locales';
import { typeScale } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

const COUNTED_FROM = limits.longText * 0.9;

function GrowingInput(props: { value: string; onType: (typed: string) => void }): ReactElement {
  const { value, onType } = props;
  const palette = usePalette();
  const { tight } = useRoom();
  return (
    <View className="max-h-36 flex-1 overflow-hidden rounded-control border border-outline bg-surface-container-high">
      {/* This unseen copy sets the height, since a browser's input does not grow with its text. */}
      <Text aria-hidden numberOfLines={6} className="px-3 py-2.5 opacity-0">
        {`${value}\u200b`}
      </Text>
      <TextInput
        multiline
        aria-label={t('tasks.writeReply')}
        placeholder={t(tight ? 'tasks.writeReplyShort' : 'tasks.writeReply')}
        placeholderTextColor={palette.onSurfaceVariant}
        value={value}
        onChangeText={onType}
        textAlignVertical="top"
        className="absolute inset-0 px-3 py-2.5 text-on-surface web:outline-none"
        style={[typeScale.body, inputScript(directionOf(value) ?? direction)]}
      />
    </View>
  );
}

export function ReplyBox({ task, onSent }: { task: Task; onSent: () => void }): ReactElement {
  const box = useReplyBox(task, onSent);
  const { primary } = usePalette();
  return (
    <View className="gap-2 bg-surface-container px-3 py-2">
      <Failure message={box.failure} />
      <UploadTray uploads={box.uploads} />
      {box.clientReads && (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon icon={Eye} size={15} color="tertiary" />
          <Text variant="note" color="tertiary" className="flex-1">
            {t('tasks.clientReads')}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <AttachButton uploads={box.uploads} />
        <GrowingInput value={box.body} onType={box.onType} />
        {box.busy ? (
          <ActivityIndicator aria-label={t('tasks.sending')} color={primary} className="size-11" />
        ) : (
          <IconButton
            kind="filled"
            icon={SendHorizontal}
            directional
            label={t('tasks.send')}
            disabled={box.empty}
            onPress={box.send}
          />
        )}
      </View>
      {box.body.length > COUNTED_FROM && (
        <Text variant="caption" color="onSurfaceVariant" align="end">
          {`${box.body.length}/${limits.longText}`}
        </Text>
      )}
    </View>
  );
}
