import { extname } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { Refusal } from '../core/refusal';

// SVG and HTML can carry script. Neither is ever detected as one of these.
const allowed = [
  /^image\//,
  /^application\/(pdf|zip)$/,
  /^application\/vnd\.(openxmlformats-officedocument|oasis\.opendocument)\./,
  /^application\/vnd\.ms-(word|excel|powerpoint)\./,
];

const openXml = 'application/vnd.openxmlformats-officedocument';

/** Older Office files, and newer ones with a password, share one container; only the name tells them apart. */
const officeContainers: Partial<Record<string, string>> = {
  '.doc': 'application/msword',
  '.dot': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.xlt': 'application/vnd.ms-excel',
  '.ppt': 'application/vnd.ms-powerpoint',
  '.pps': 'application/vnd.ms-powerpoint',
  '.pot': 'application/vnd.ms-powerpoint',
  '.docx': `${openXml}.wordprocessingml.document`,
  '.xlsx': `${openXml}.spreadsheetml.sheet`,
  '.pptx': `${openXml}.presentationml.presentation`,
};

/** The type of a file by its content, if it is one that Diwan takes. */
export async function allowedType(path: string, name: string): Promise<string> {
  const { mime = '' } = (await fileTypeFromFile(path).catch(() => undefined)) ?? {};
  if (allowed.some((pattern) => pattern.test(mime))) return mime;
  const office = mime === 'application/x-cfb' && officeContainers[extname(name).toLowerCase()];
  if (office) return office;
  throw new Refusal(
    'file_type',
    {
      en: 'This type of file is not allowed, judged by its content. Use an image (not SVG), a PDF, an Office document or a ZIP.',
      ar: 'نوع الملف، بحسب محتواه، غير مسموح به. استخدم صورة (عدا SVG) أو ملف PDF أو مستند Office أو ملف ZIP.',
    },
    'file',
  );
}
