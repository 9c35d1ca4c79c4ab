import { translations } from '../translations';

export const engines = translations(
  {
    name: {
      vtwin45: '45° V-twin',
      inline3: 'Inline three',
      inline4: 'Inline four',
      inline5: 'Inline five',
      inline6: 'Inline six',
      flat4: 'Flat-four',
      v8cross: 'Crossplane V8',
      v8flat: 'Flatplane V8',
      v10: 'V10',
      v12: 'V12',
      v16: 'V16',
      airliner: 'Airliner turbofan',
      fighter: 'Fighter turbofan',
      radial9: 'Radial nine',
    },
    gearbox: {
      manual6: '6-speed manual',
      manual5: '5-speed manual',
      dct7: '7-speed DCT',
      auto8: '8-speed automatic',
      seq6: '6-speed sequential',
    },
  },
  {
    name: {
      vtwin45: '45° V형 2기통',
      inline3: '직렬 3기통',
      inline4: '직렬 4기통',
      inline5: '직렬 5기통',
      inline6: '직렬 6기통',
      flat4: '수평대향 4기통',
      v8cross: '크로스플레인 V8',
      v8flat: '플랫플레인 V8',
      v10: 'V10',
      v12: 'V12',
      v16: 'V16',
      airliner: '여객기 터보팬',
      fighter: '전투기 터보팬',
      radial9: '성형 9기통',
    },
    gearbox: {
      manual6: '6단 수동',
      manual5: '5단 수동',
      dct7: '7단 DCT',
      auto8: '8단 자동',
      seq6: '6단 시퀀셜',
    },
  },
);
