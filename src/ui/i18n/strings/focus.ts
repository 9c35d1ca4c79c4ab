import { translations } from '../translations';

export const focus = translations({}, {});
