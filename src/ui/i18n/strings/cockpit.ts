import { translations } from '../translations';

const topic = (name: string, about: string): { name: string; about: string } => ({ name, about });

export const cockpit = translations(
  {
    toGlass: 'Switch to the multifunction display',
    toAnalog: 'Switch to the dials',
    page: { DATA: 'Engine data page', ENG: 'Engine graphic page', TRND: 'Trend page' },
    n1: topic(
      'N1, fan speed',
      'Pilots set thrust by the fan’s speed. The white arc runs to the speed that the lever asks for, and the green bug marks take-off thrust.',
    ),
    egt: topic(
      'EGT, exhaust gas temperature',
      'The gas in the low-pressure turbine, in °C. The lower red line applies only to a start, and goes once the engine idles.',
    ),
    n2: topic(
      'N2, core speed',
      'The starter turns the core. Fuel comes on at 25%, the starter lets go at 56%, and idle is near 60%.',
    ),
    alerts: topic(
      'Crew alerts',
      'START VALVE OPEN shows while the starter runs. LOW OIL PRESSURE is normal when stopped, and a new fault blinks for ten seconds.',
    ),
    fuelFlow: topic(
      'Fuel flow and fuel used',
      'Flow is in thousands of kilograms an hour. In a start it shows two seconds after the fuel valve opens.',
    ),
    jetOil: topic(
      'Oil',
      'The core drives the oil pump, so pressure follows its speed and is higher while the oil is cold.',
    ),
    vibration: topic(
      'Vibration',
      'The shake that the rotors’ unbalance gives the bearings. From 4 units the digits turn inverse.',
    ),
    coreRpm: topic(
      'RPM, core speed',
      'The scale is stretched above 60%, where the engine works. The afterburner does not move this needle.',
    ),
    ftit: topic(
      'FTIT, turbine temperature',
      'The gas entering the fan’s turbine, in hundreds of °C. The amber mark is the start limit.',
    ),
    nozzle: topic(
      'Nozzle position',
      'Open at idle and nearly shut at full dry thrust. It opens again as the afterburner lights, which is how you know that it has.',
    ),
    drums: topic(
      'Fuel flow',
      'Pounds an hour, afterburner included. Full afterburner takes over four times the fuel of full dry thrust.',
    ),
    lamps: topic(
      'Warning lamps',
      'In a start, SEC goes out at 20% rpm, HYD/OIL near 33% and ENGINE at 55%. JFS RUN shows while the starter runs.',
    ),
    display: topic(
      'Multifunction display',
      'The keys choose engine data, a picture of the nozzle and afterburner stages, or the last minute. A value past its limit turns inverse.',
    ),
    tachometer: topic(
      'Tachometer',
      'The crank and the propeller turn together. The prop lever sets this speed, once there is power enough to lift the blades off their fine stop.',
    ),
    manifold: topic(
      'Manifold pressure',
      'The throttle sets it, and the supercharger can raise it to 36 inches of mercury. Stopped, it reads the air outside: 29.9.',
    ),
    engineGauge: topic(
      'Engine gauge',
      'Oil temperature is on top, with oil and fuel pressure below it in psi. Warm the oil to 40 °C before opening up.',
    ),
    head: topic(
      'Cylinder head temperature',
      'The heads are cooled by the propeller’s wash. They take minutes to warm, and must stay under 260 °C.',
    ),
    carburettor: topic(
      'Carburettor temperature',
      'Evaporating fuel chills the mixture. In the yellow band, damp air would form ice.',
    ),
    fuelLamp: topic(
      'Fuel pressure lamp',
      'It lights under 3 psi, and goes out as the pump primes the carburettor.',
    ),
  },
  {
    toGlass: '다기능 디스플레이로 전환',
    toAnalog: '아날로그 계기로 전환',
    page: { DATA: '엔진 데이터 페이지', ENG: '엔진 그래픽 페이지', TRND: '추세 페이지' },
    n1: topic(
      'N1, 팬 회전수',
      '조종사는 팬 회전수로 추력을 맞춥니다. 흰 호는 레버가 요구하는 회전수까지 이어지고, 녹색 표식은 이륙 추력입니다.',
    ),
    egt: topic(
      'EGT, 배기가스 온도',
      '저압 터빈의 가스 온도(°C)입니다. 낮은 쪽 빨간 선은 시동 중에만 적용되며 공회전에 이르면 사라집니다.',
    ),
    n2: topic(
      'N2, 코어 회전수',
      '시동기가 코어를 돌립니다. 25%에서 연료가 들어가고 56%에서 시동기가 분리되며 공회전은 약 60%입니다.',
    ),
    alerts: topic(
      '승무원 경고',
      '시동기가 도는 동안 START VALVE OPEN이 켜집니다. 정지 중의 LOW OIL PRESSURE는 정상이며, 새 고장은 10초간 깜빡입니다.',
    ),
    fuelFlow: topic(
      '연료 유량과 사용량',
      '유량의 단위는 시간당 1,000 kg입니다. 시동 때에는 연료 밸브가 열리고 2초 뒤에 표시됩니다.',
    ),
    jetOil: topic('오일', '코어가 오일 펌프를 돌리므로 압력은 회전수를 따르고, 오일이 차가울수록 높습니다.'),
    vibration: topic('진동', '로터의 불균형이 베어링에 주는 떨림입니다. 4 이상이면 숫자가 반전됩니다.'),
    coreRpm: topic(
      'RPM, 코어 회전수',
      '엔진이 주로 쓰는 60% 이상에서 눈금이 넓어집니다. 애프터버너는 이 바늘을 움직이지 않습니다.',
    ),
    ftit: topic(
      'FTIT, 터빈 온도',
      '팬 터빈으로 들어가는 가스 온도이며 단위는 100 °C입니다. 호박색 표시는 시동 한계입니다.',
    ),
    nozzle: topic(
      '노즐 위치',
      '공회전에서는 열리고 최대 건추력에서는 거의 닫힙니다. 애프터버너가 점화되면 다시 열리므로 점화를 알 수 있습니다.',
    ),
    drums: topic(
      '연료 유량',
      '애프터버너를 포함한 시간당 파운드입니다. 최대 애프터버너는 최대 건추력의 네 배가 넘는 연료를 씁니다.',
    ),
    lamps: topic(
      '경고등',
      '시동 때 SEC는 20%, HYD/OIL은 약 33%, ENGINE은 55%에서 꺼집니다. 시동기가 도는 동안 JFS RUN이 켜집니다.',
    ),
    display: topic(
      '다기능 디스플레이',
      '키로 엔진 데이터, 노즐과 애프터버너 단계 그림, 최근 1분의 추세를 고릅니다. 한계를 넘은 값은 반전됩니다.',
    ),
    tachometer: topic(
      '회전계',
      '크랭크와 프로펠러는 함께 돕니다. 날개가 최소 피치에서 벗어날 만큼 출력이 나면 프로펠러 레버가 회전수를 정합니다.',
    ),
    manifold: topic(
      '흡기 압력',
      '스로틀이 정하며 과급기가 수은주 36인치까지 올립니다. 정지 중에는 대기압인 29.9를 가리킵니다.',
    ),
    engineGauge: topic(
      '엔진 계기',
      '위는 오일 온도, 아래는 오일과 연료 압력(psi)입니다. 출력을 올리기 전에 오일을 40 °C까지 데우세요.',
    ),
    head: topic(
      '실린더 헤드 온도',
      '헤드는 프로펠러 후류로 식힙니다. 데워지는 데 몇 분이 걸리며 260 °C를 넘으면 안 됩니다.',
    ),
    carburettor: topic(
      '기화기 온도',
      '연료가 증발하며 혼합기를 식힙니다. 노란 구간에서는 습한 공기가 얼 수 있습니다.',
    ),
    fuelLamp: topic('연료 압력등', '3 psi 미만에서 켜지고, 펌프가 기화기에 연료를 채우면 꺼집니다.'),
  },
);
