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
    },
  },
);
