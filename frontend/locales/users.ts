import { bilingual } from './bilingual';

export const users = bilingual(
  {
    title: 'Users',
    invite: 'Invite someone',
    sendInvitation: 'Send invitation',
    person: 'User',
    name: 'Name',
    email: 'Email',
    role: 'Role',
    active: 'Active',
    activeHint: 'A deactivated person is signed out at once and cannot sign in.',
    deactivated: 'Deactivated',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivate: 'Deactivate',
  },
  {
    title: 'المستخدمون',
    invite: 'دعوة مستخدم',
    sendInvitation: 'إرسال الدعوة',
    person: 'المستخدم',
    name: 'الاسم',
    email: 'البريد الإلكتروني',
    role: 'الدور',
    active: 'الحساب نشط',
    activeHint: 'عند إيقاف الحساب يُسجَّل خروج صاحبه فورًا ولا يمكنه الدخول.',
    deactivated: 'موقوف',
    deactivateTitle: 'هل تريد إيقاف حساب {{name}}؟',
    deactivate: 'إيقاف الحساب',
  },
);
