import { bilingual } from './bilingual';

export const forms = bilingual(
  {
    earlierSaved:
      'Your earlier try was saved after all, without your latest changes. Save again to add this as a separate one.',
  },
  {
    earlierSaved:
      'تبيّن أن محاولتك السابقة حُفظت، دون تعديلاتك الأخيرة. احفظ مجددًا لإضافة هذه البيانات في سجل منفصل.',
  },
);
