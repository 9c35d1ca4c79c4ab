import { translations } from '../translations';

export const leaderboard = translations({}, {});
