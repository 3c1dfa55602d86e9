import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import { t } from '@/locales';

const icons: [RegExp, LucideIcon][] = [
  [/^image\//, Image],
  [/zip/, FileArchive],
  [/sheet|excel/, FileSpreadsheet],
  [/presentation|powerpoint/, Presentation],
  [/pdf|word|text/, FileText],
];

export const iconOf = (mime: string): LucideIcon =>
  icons.find(([kind]) => kind.test(mime))?.[1] ?? File;

export function sizeLabel(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? t('files.kilobytes', { size: kilobytes })
    : t('files.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}
