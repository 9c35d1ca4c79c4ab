import type { SkPicture } from '@shopify/react-native-skia';

/** A phone's UI thread may still be replaying a picture that was replaced, so it is left to the garbage collector. */
export function release(_picture: SkPicture): void {}
