import { translations } from '../translations';

export const controls = translations({}, {});
