import { translations } from '../translations';

export const settings = translations(
  {
    title: 'Settings',
    notSaved: 'This change could not be saved. It holds until the app closes.',
    frameRate: 'Frame rate',
    frameRateName: { auto: 'Auto', '120': '120 Hz', '60': '60 Hz' },
    frameRateHint:
      'Drops to 30 Hz two seconds after your last touch, and stays at or under 60 Hz in low-power mode.',
    general: 'General',
    language: 'Language',
    units: 'Units',
    unitsName: { metric: 'Metric', imperial: 'Imperial' },
  },
  {
    title: '설정',
    notSaved: '변경 사항을 저장하지 못했습니다. 앱을 닫기 전까지만 적용됩니다.',
    frameRate: '프레임 속도',
    frameRateName: { auto: '자동', '120': '120 Hz', '60': '60 Hz' },
    frameRateHint: '마지막 터치 2초 뒤에는 30 Hz로 낮추고, 저전력 모드에서는 60 Hz를 넘지 않습니다.',
    general: '일반',
    language: '언어',
    units: '단위',
    unitsName: { metric: '미터법', imperial: '야드파운드법' },
  },
);
