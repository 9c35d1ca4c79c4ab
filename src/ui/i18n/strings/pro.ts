import { translations } from '../translations';

export const pro = translations({}, {});
