import { translations } from '../translations';

export const cockpits = translations({}, {});
