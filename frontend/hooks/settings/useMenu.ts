import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import Link from 'lucide-react-native/icons/link';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import { useIsDemo } from '@/data/account';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

interface MenuEntry {
  path: string;
  icon: LucideIcon;
  title: string;
  note?: string;
}

export function useMenu(): MenuEntry[] {
  const { can } = useAccount();
  const isDemo = useIsDemo();
  return [
    { path: '/meetings', icon: CalendarDays, title: t('settings.menu.meetings') },
    can.see_expenses && {
      path: '/expenses',
      icon: ReceiptText,
      title: t('settings.menu.expenses'),
    },
    can.see_assets && { path: '/assets', icon: Package, title: t('settings.menu.assets') },
    can.see_payment_links && {
      path: '/payment-links',
      icon: Link,
      title: t('settings.menu.paymentLinks'),
    },
    { path: '/files', icon: Files, title: t('settings.menu.files') },
    { path: '/settings', icon: Settings, title: t('settings.title') },
    isDemo && {
      path: '/outbox',
      icon: Send,
      title: t('settings.outbox.title'),
      note: t('settings.outbox.note'),
    },
  ].filter((entry) => entry !== false);
}
