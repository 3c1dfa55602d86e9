import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/kit/Button';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Text } from '@/components/kit/Text';
import type { Uploads } from '@/hooks/files/useUploads';
import { t } from '@/locales';
import { useConnection } from '@/stores/connection';
import type { Upload } from '@/stores/uploads';
import { FileLine } from './FileLine';
import { iconOf, sizeLabel } from './looks';

function Status({ state, problem, percent, picked }: Upload): ReactElement {
  const online = useConnection((connection) => connection.online);
  if (problem) {
    return (
      <Text variant="note" role="alert" color="error">
        {problem}
      </Text>
    );
  }
  if (state === 'done' || (state === 'waiting' && !online)) {
    return (
      <Text variant="caption" color="onSurfaceVariant">
        {state === 'done' ? sizeLabel(picked.size) : t('files.waitingOffline')}
      </Text>
    );
  }
  const label = t('files.uploading', { name: picked.name });
  return <ProgressBar label={label} percent={percent} height={4} />;
}

export function UploadLines({ uploads }: { uploads: Uploads }): ReactElement[] {
  return uploads.items.map((upload) => {
    const { id, state, picked } = upload;
    const { name } = picked;
    const underWay = state === 'waiting' || state === 'sending';
    return (
      <FileLine
        key={id}
        icon={state === 'done' ? CircleCheck : iconOf(picked.mime)}
        name={name}
        remove={{
          label: t(underWay ? 'files.cancelUpload' : 'files.remove', { name }),
          onPress: () => uploads.remove(id),
        }}
        extra={
          state === 'failed' && (
            <IconButton
              icon={RotateCw}
              size={18}
              label={t('files.retryUpload', { name })}
              onPress={() => uploads.retry(id)}
            />
          )
        }
      >
        <Status {...upload} />
      </FileLine>
    );
  });
}

/** Each upload with its progress, cancel and retry. It scrolls, to leave room for a keyboard. */
export function UploadTray({ uploads }: { uploads: Uploads }): ReactElement | null {
  if (uploads.items.length === 0) return null;
  return (
    <View className="max-h-40">
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1"
      >
        <UploadLines uploads={uploads} />
      </ScrollView>
    </View>
  );
}
