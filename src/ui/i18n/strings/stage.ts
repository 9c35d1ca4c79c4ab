import { translations } from '../translations';

export const stage = translations(
  {
    chooseEngine: '{{engine}}. Choose an engine',
    engines: 'Engines',
    listening: 'Listening position',
    position: { driver: 'Driver', bay: 'Bay', front: 'Front', exhaust: 'Exhaust', mic: 'Mic' },
    aircraftPosition: { driver: 'Cockpit', bay: 'Side', front: 'Front', exhaust: 'Exhaust', mic: 'Mic' },
    fault: 'The simulation hit a fault, so the engine was reloaded.',
    noSound: 'Sound could not start, and the engine runs on the sound’s clock.',
  },
  {
    chooseEngine: '{{engine}}. 엔진 선택',
    engines: '엔진',
    listening: '청취 위치',
    position: { driver: '운전석', bay: '엔진룸', front: '전방', exhaust: '배기구', mic: '마이크' },
    aircraftPosition: { driver: '조종석', bay: '측면', front: '전방', exhaust: '배기구', mic: '마이크' },
    fault: '시뮬레이션에 오류가 발생해 엔진을 다시 불러왔습니다.',
    noSound: '오디오를 시작하지 못했습니다. 엔진은 오디오가 있어야 작동합니다.',
  },
);
