import sharp from 'sharp';

export const samplePng = await sharp({
  create: { width: 64, height: 48, channels: 3, background: '#006878' },
})
  .png()
  .toBuffer();

export function uploadForm({ name = 'photo.png', bytes = samplePng, ...fields }) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) if (value) form.append(field, value);
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Answers `{ status, body }`. `file` holds the form's fields, and may give a `name` and `bytes`. */
export const upload = (caller, file, headers) => caller.post('/files', uploadForm(file), headers);

/** A PDF with one line of text on each page, padded with a comment to about `size` bytes. */
export function samplePdf(lines = ['Sample'], size = 0) {
  const pageAt = (place) => 4 + place * 2;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${lines.length} /Kids [${lines.map((_, place) => `${pageAt(place)} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...lines.flatMap((line, place) => {
      const drawing = `BT /F 48 Tf 60 720 Td (${line}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${pageAt(place) + 1} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];
  let text = `%PDF-1.4\n%${'-'.repeat(size)}\n`;
  const offsets = objects.map((object, place) => {
    const offset = text.length;
    text += `${place + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const count = objects.length + 1;
  const table = `xref\n0 ${count}\n0000000000 65535 f \n${offsets.join('')}`;
  return Buffer.from(
    `${text}${table}trailer\n<< /Size ${count} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF\n`,
  );
}
