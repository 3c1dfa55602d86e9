import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, type Action } from '@/components/kit/Button';
import { Spinner } from '@/components/kit/Loaded';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Prompt } from '@/components/kit/Prompt';
import { Screen } from '@/components/kit/Screen';
import { PdfViewer } from '@/device/pdf/PdfViewer';
import { useDownload } from '@/hooks/files/useDownload';
import type { Previewed } from '@/hooks/files/useFileScreen';
import { usePreview, type Preview } from '@/hooks/files/usePreview';
import { t } from '@/locales';
import { usePalette } from '@/theme/usePalette';
import { iconOf } from './looks';
import { Picture } from './Picture';

interface ContentProps {
  file: Previewed;
  preview: Preview;
  download: Action;
}

function Content({ file, preview, download }: ContentProps): ReactElement {
  const { kind, state, address, zoom, report, retry } = preview;
  const captionColor = usePalette().onSurfaceVariant;
  if (!kind || state === 'unreadable') {
    const message = t(kind ? 'files.unreadable' : 'files.noPreview');
    return <Prompt icon={iconOf(file.mime)} message={message} action={download} />;
  }
  if (state === 'offline') return <Prompt icon={WifiOff} message={t('common.offlineUnloaded')} />;
  if (state === 'failed') {
    const action = { label: t('common.retry'), onPress: retry };
    return <Prompt icon={CircleAlert} message={t('files.loadFailed')} action={action} />;
  }
  return (
    <View className="flex-1 bg-surface-container-highest">
      {kind === 'picture' ? (
        <Picture preview={preview} name={file.name} />
      ) : (
        <PdfViewer address={address} zoom={zoom} captionColor={captionColor} onOutcome={report} />
      )}
      {state === 'loading' && (
        <View className="absolute inset-0">
          <Spinner />
        </View>
      )}
    </View>
  );
}

/** A whole screen: an image or every page of a PDF, and a way to save any file. */
export function FilePreview({ file }: { file: Previewed }): ReactElement {
  const preview = usePreview(file);
  const { action: download, percent } = useDownload(file);
  const actions = (
    <>
      {preview.state === 'shown' && (
        <IconButton
          icon={preview.zoomedIn ? ZoomOut : ZoomIn}
          label={t(preview.zoomedIn ? 'files.zoomOut' : 'files.zoomIn')}
          onPress={preview.stepZoom}
        />
      )}
      {preview.kind && <IconButton icon={Download} {...download} />}
    </>
  );
  return (
    <Screen title={file.name} actions={actions}>
      {percent !== undefined && (
        <ProgressBar label={t('files.downloading')} percent={percent} height={4} />
      )}
      <Content file={file} preview={preview} download={download} />
    </Screen>
  );
}
