import { bilingual } from './bilingual';

export const alerts = bilingual(
  {
    none: 'No alerts yet. New tasks, replies and minutes show here.',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    tabWithUnread_one: 'Alerts, 1 unread',
    tabWithUnread_other: 'Alerts, {{count}} unread',
    types: {
      task_new: { name: 'New task', toggle: 'Tasks assigned to me' },
      task_reply: { name: 'Reply', toggle: 'Replies to my tasks' },
      task_status: { name: 'Task update', toggle: 'Tasks closed or reopened' },
      item_new: { name: 'Meeting item', toggle: 'New meeting items' },
      minutes: { name: 'Minutes', toggle: 'Meeting minutes' },
      expense_new: { name: 'New expense', toggle: 'New expenses' },
      expense_decided: { name: 'Expense decision', toggle: 'Decisions on my expenses' },
      payment_paid: { name: 'Payment', toggle: 'Payments received' },
    },
  },
  {
    none: 'لا توجد تنبيهات بعد. تظهر هنا المهام الجديدة والردود والمحاضر.',
    unread: 'غير مقروء',
    markAllRead: 'تحديد الكل كمقروء',
    tabWithUnread_zero: 'التنبيهات',
    tabWithUnread_one: 'التنبيهات، تنبيه واحد غير مقروء',
    tabWithUnread_two: 'التنبيهات، تنبيهان غير مقروءين',
    tabWithUnread_few: 'التنبيهات، {{count}} تنبيهات غير مقروءة',
    tabWithUnread_many: 'التنبيهات، {{count}} تنبيهًا غير مقروء',
    tabWithUnread_other: 'التنبيهات، {{count}} تنبيه غير مقروء',
    types: {
      task_new: { name: 'مهمة جديدة', toggle: 'المهام المسندة إليّ' },
      task_reply: { name: 'رد', toggle: 'الردود على مهامي' },
      task_status: { name: 'تحديث مهمة', toggle: 'إغلاق المهام وإعادة فتحها' },
      item_new: { name: 'بند اجتماع', toggle: 'بنود الاجتماعات الجديدة' },
      minutes: { name: 'محضر اجتماع', toggle: 'محاضر الاجتماعات' },
      expense_new: { name: 'مصروف جديد', toggle: 'المصروفات الجديدة' },
      expense_decided: { name: 'قرار بشأن مصروف', toggle: 'القرارات بشأن مصروفاتي' },
      payment_paid: { name: 'دفعة', toggle: 'الدفعات المستلمة' },
    },
  },
);
