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
    less: 'Less',
    more: 'More',
    errorTitle: 'This screen could not be drawn',
    errorBody:
      'Your settings and time slips are safe. If it happens again, check that this device or browser has 3D graphics turned on.',
  },
  {
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    retry: '다시 시도',
    on: '켬',
    off: '끔',
    locked: '잠김',
    less: '줄이기',
    more: '늘리기',
    errorTitle: '화면을 표시하지 못했습니다',
    errorBody:
      '설정과 타임 슬립은 안전합니다. 문제가 반복되면 기기나 브라우저에서 3D 그래픽이 켜져 있는지 확인하세요.',
  },
);
