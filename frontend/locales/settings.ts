import { bilingual } from './bilingual';

export const settings = bilingual(
  {
    menu: {
      meetings: 'Meetings',
      expenses: 'Expenses',
      assets: 'Assets',
      paymentLinks: 'Payment links',
      files: 'Files',
    },
    title: 'Settings',
    language: 'Language',
    languageHint: 'The app restarts to change its language.',
    theme: 'Theme',
    themes: { light: 'Light', dark: 'Dark', system: 'System' },
    alertsAbout: 'Alert me about',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Unsent drafts and what is saved for offline reading leave this device.',
    outbox: {
      title: 'Demo outbox',
      note: 'The demo’s mail and SMS',
      mails: 'Mail',
      sms: 'SMS',
      to: 'To {{address}}',
      empty: {
        mails: 'No mail yet. Sign-in codes, invitations and minutes show here.',
        sms: 'No SMS yet. Payment links sent by SMS show here.',
      },
    },
  },
  {
    menu: {
      meetings: 'الاجتماعات',
      expenses: 'المصروفات',
      assets: 'الأصول',
      paymentLinks: 'روابط الدفع',
      files: 'الملفات',
    },
    title: 'الإعدادات',
    language: 'اللغة',
    languageHint: 'يُعاد تشغيل التطبيق عند تغيير اللغة.',
    theme: 'المظهر',
    themes: { light: 'فاتح', dark: 'داكن', system: 'حسب النظام' },
    alertsAbout: 'نبّهني بشأن',
    signOut: 'تسجيل الخروج',
    signOutTitle: 'هل تريد تسجيل الخروج؟',
    signOutMessage:
      'ستُحذف من هذا الجهاز المسودات غير المرسلة والبيانات المحفوظة للقراءة دون اتصال.',
    outbox: {
      title: 'صادر النسخة التجريبية',
      note: 'البريد والرسائل النصية',
      mails: 'البريد',
      sms: 'الرسائل النصية',
      to: 'إلى {{address}}',
      empty: {
        mails: 'لا يوجد بريد بعد. تظهر هنا رموز الدخول والدعوات والمحاضر.',
        sms: 'لا توجد رسائل بعد. تظهر هنا روابط الدفع المرسلة برسالة نصية.',
      },
    },
  },
);
