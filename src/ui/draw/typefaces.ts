import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { create } from 'zustand';

import { FONT_FILES, type FontName } from '../fonts';

export type Typefaces = Record<FontName, SkTypeface>;

/** Null until `loadTypefaces` has finished. */
export const useTypefaces = create<Typefaces | null>(() => null);

export async function loadTypefaces(): Promise<void> {
  const entries = await Promise.all(
    Object.entries(FONT_FILES).map(async ([name, file]) => [
      name,
      await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
    ]),
  );
  useTypefaces.setState(Object.fromEntries(entries), true);
}
