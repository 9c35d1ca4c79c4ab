import { translations } from '../translations';

export const garage = translations({}, {});
