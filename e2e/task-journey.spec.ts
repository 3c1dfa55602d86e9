import { button, expect, shown, test } from './fixtures';
import { attachPhoto, expectThumbnail, replies, tab } from './task-helpers';

const arabic = { locale: 'ar', theme: 'dark' };

async function choose(page, field, name) {
  await button(page, field).click();
  await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await button(page, 'تم').click();
}

async function reply(page, body) {
  await page.getByRole('textbox', { name: 'اكتب ردًا' }).fill(body);
  await button(page, 'إرسال').click();
  await expect(replies(page).first()).toContainText(body);
}

/** Neither the text nor the labels for screen readers have a Latin word. */
async function expectArabic(page) {
  const words = await page
    .getByRole('main')
    .evaluate((main) =>
      [
        main.innerText,
        ...[...main.querySelectorAll('[aria-label]')].map((each) => each.ariaLabel),
      ].join(),
    );
  expect(words.replaceAll('site.jpg', '')).not.toMatch(/[a-z]/i);
}

test('in Arabic: a new project, a shared task, a photo, the client’s reply, and done', async ({
  agency,
  open,
}) => {
  const manager = await open(await agency.hire('manager', 'دانة عادل'), '/', arabic);
  const designer = await open(await agency.hire('staff', 'يوسف خالد'), '/', arabic);
  const client = await open(await agency.hire('client', 'فهد ناصر'), '/', arabic);

  await tab(manager, 'المشاريع').click();
  await button(manager, 'أنشئ أول مشروع').click();
  await manager.getByRole('textbox', { name: 'الاسم' }).fill('حملة رمضان');
  await manager.getByRole('textbox', { name: 'الميزانية' }).fill('١٢٠٠');
  await choose(manager, 'أعضاء الفريق', 'يوسف خالد');
  await choose(manager, 'عملاء المشروع', 'فهد ناصر');
  await expectArabic(manager);
  await button(manager, 'حفظ').click();

  await manager.getByRole('main').getByRole('tab', { name: 'المهام' }).click();
  await button(manager, 'أضف مهمة').click();
  await manager.getByRole('textbox', { name: 'العنوان' }).fill('تصميم اللوحة');
  await manager.getByRole('switch', { name: 'مشاركة مع العميل' }).click();
  await choose(manager, 'المكلّفون', 'يوسف خالد');
  await manager.getByRole('radio', { name: 'غدًا' }).click();
  await expectArabic(manager);
  await button(manager, 'حفظ').click();
  await expect(button(manager, /^تصميم اللوحة/)).toBeVisible();

  await button(designer, /^تصميم اللوحة/).click();
  await expect(shown(designer, 'سيقرأ العميل هذا الرد')).toBeVisible();
  await attachPhoto(designer, ['إرفاق ملفات', 'مكتبة الصور']);
  await expect(button(designer, /^إزالة/)).toBeVisible();
  await reply(designer, 'هذه النسخة الأولى');

  await button(client, /^تصميم اللوحة/).click();
  await expectThumbnail(replies(client));
  await reply(client, 'ممتاز، نعتمدها');

  await expect(replies(designer).first()).toContainText('ممتاز، نعتمدها');
  await button(designer, 'إغلاق المهمة').click();
  await expect(button(designer, 'إعادة الفتح')).toBeVisible();
  await expect(shown(client, 'أُغلقت المهمة بواسطة يوسف')).toBeVisible();
  await expect(shown(manager, 'لا توجد مهام مفتوحة في هذا المشروع.')).toBeVisible();
  for (const page of [manager, designer, client]) await expectArabic(page);
});
