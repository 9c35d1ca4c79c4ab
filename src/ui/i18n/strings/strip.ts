import { translations } from '../translations';

export const strip = translations({}, {});
