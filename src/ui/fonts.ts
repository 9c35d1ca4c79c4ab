import cockpitBold from '../../assets/fonts/B612-Bold.otf';
import cockpit from '../../assets/fonts/B612-Regular.otf';
import monoBold from '../../assets/fonts/B612Mono-Bold.otf';
import mono from '../../assets/fonts/B612Mono-Regular.otf';
import segments from '../../assets/fonts/DSEG7Classic-BoldItalic.ttf';
import regular from '../../assets/fonts/Pretendard-Regular.otf';
import bold from '../../assets/fonts/Pretendard-SemiBold.otf';

/** The faces that Skia draws with. Only `bold` has Korean. */
export const FONT_FILES = { bold, cockpit, cockpitBold, mono, monoBold, segments };

export type FontName = keyof typeof FONT_FILES;

/** The faces that text views use, by family name. */
export const TEXT_FONTS = { Pretendard: regular, PretendardSemiBold: bold, DSEG7: segments };
