import type { CsvFile } from '@fullchair/domain';
import { copyText } from './copy-text';

export async function shareText(text: string): Promise<void> {
  // Closing the share sheet rejects, and is no failure.
  await ('share' in navigator ? navigator.share({ text }).catch(() => undefined) : copyText(text));
}

export async function saveCsv({ fileName, csv }: CsvFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
