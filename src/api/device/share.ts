import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareImage(name: string, png: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(png);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
