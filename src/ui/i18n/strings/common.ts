import { translations } from '../translations';

export const common = translations(
  {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    on: 'On',
    off: 'Off',
    locked: 'Locked',
  },
  { back: '뒤로', close: '닫기', cancel: '취소', retry: '다시 시도', on: '켬', off: '끔', locked: '잠김' },
);
