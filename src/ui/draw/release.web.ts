import type { SkPicture } from '@shopify/react-native-skia';

/** A browser's garbage collector cannot see Skia's memory, and there is no other thread to wait for. */
export const release = (picture: SkPicture): void => picture.dispose();
