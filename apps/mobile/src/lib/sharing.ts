import type { CsvFile } from '@fullchair/domain';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function saveCsv({ fileName, csv }: CsvFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
