import { optionsOf } from '@fullchair/domain';
import type { FormTemplate } from '@fullchair/domain';
import sharp from 'sharp';

export function filledIn({ version, fields }: FormTemplate, text = 'None') {
  const answer = (field: (typeof fields)[number]) =>
    field.type === 'signature' ? 'M10 10L90 60L200 20' : (optionsOf(field)[1] ?? text);
  return { version, answers: Object.fromEntries(fields.map((field) => [field.id, answer(field)])) };
}

/** A JPEG in base64 that says where it was taken. */
export async function photoOf(width = 800, height = 600) {
  const image = sharp({ create: { width, height, channels: 3, background: '#C8693A' } }).withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' },
  });
  return (await image.jpeg().toBuffer()).toString('base64');
}
