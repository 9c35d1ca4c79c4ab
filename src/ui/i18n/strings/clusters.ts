import { translations } from '../translations';

export const clusters = translations({}, {});
