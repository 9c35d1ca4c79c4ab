import type { CarEngineId } from '../ids';

/** A peak, and the page that quotes it: null when no source was found, so that the figure is unconfirmed. */
export interface ReferencePeak {
  value: number;
  rpm: number;
  source: string | null;
}

export interface EngineReference {
  name: string;
  torqueNm: ReferencePeak;
  powerKw: ReferencePeak;
}

/** The real engines that the catalogue's are modelled on. Only validation reads this: the simulation never does. */
export const ENGINE_REFERENCES: Record<CarEngineId, EngineReference> = {
  vtwin45: {
    name: 'Harley-Davidson Twin Cam 96',
    torqueNm: {
      value: 123,
      rpm: 3400,
      source:
        'https://www.easier.com/13532-the-next-generation-in-big-twin-performance-from-harley-davidson.html',
    },
    powerKw: { value: 56, rpm: 5000, source: null },
  },
  inline3: {
    name: 'Toyota 1KR-FE',
    torqueNm: {
      value: 95,
      rpm: 4300,
      source: 'http://zatonevkredit.ru/repair_manuals/raw_content/Lr0ojWMBDp6zoHmhYhRb',
    },
    powerKw: {
      value: 51,
      rpm: 6000,
      source: 'http://zatonevkredit.ru/repair_manuals/raw_content/Lr0ojWMBDp6zoHmhYhRb',
    },
  },
  inline4: {
    name: 'Honda F20C',
    torqueNm: { value: 207.4, rpm: 7500, source: 'https://www.motor1.com/news/85522/honda-s2000/' },
    powerKw: { value: 179.0, rpm: 8300, source: 'https://www.motor1.com/news/85522/honda-s2000/' },
  },
  inline5: {
    name: 'Volkswagen 2.5 20V',
    torqueNm: { value: 240.0, rpm: 4250, source: 'http://www.carlist.com/newcar/2010/Volkswagen/Golf' },
    powerKw: { value: 126.8, rpm: 5700, source: 'http://www.carlist.com/newcar/2010/Volkswagen/Golf' },
  },
  inline6: {
    name: 'BMW S54B32',
    torqueNm: {
      value: 365,
      rpm: 4900,
      source: 'https://goauto.com.au/amp/bmw/3-series/m3-coupe/2002-06-13/37589.html',
    },
    powerKw: {
      value: 252,
      rpm: 7900,
      source: 'https://goauto.com.au/amp/bmw/3-series/m3-coupe/2002-06-13/37589.html',
    },
  },
  flat4: {
    name: 'Subaru FA20',
    torqueNm: {
      value: 204.7,
      rpm: 6400,
      source: 'https://superautoinfo.blogspot.com/2013/07/2013-scion-fr-s-review.html',
    },
    powerKw: {
      value: 149.1,
      rpm: 7000,
      source: 'https://superautoinfo.blogspot.com/2013/07/2013-scion-fr-s-review.html',
    },
  },
  v8cross: {
    name: 'GM LS3',
    torqueNm: {
      value: 574.9,
      rpm: 4600,
      source: 'http://www.superchevy.com/features/vemp-0709-2008-chevrolet-corvette/',
    },
    powerKw: {
      value: 320.7,
      rpm: 5900,
      source: 'http://www.superchevy.com/features/vemp-0709-2008-chevrolet-corvette/',
    },
  },
  v8flat: {
    name: 'Ferrari F136 FB',
    torqueNm: {
      value: 539.6,
      rpm: 6000,
      source: 'https://frontpage-news.blogspot.com/2009/11/2011-ferrari-458-italia-supercar.html',
    },
    powerKw: {
      value: 419.1,
      rpm: 9000,
      source: 'https://frontpage-news.blogspot.com/2009/11/2011-ferrari-458-italia-supercar.html',
    },
  },
  v10: {
    name: 'Lexus 1LR-GUE',
    torqueNm: { value: 480, rpm: 6800, source: 'https://en.wikipedia.org/wiki/Toyota_LR_engine' },
    powerKw: { value: 411.5, rpm: 8700, source: 'https://en.wikipedia.org/wiki/Toyota_LR_engine' },
  },
  v12: {
    name: 'Lamborghini L539',
    torqueNm: {
      value: 690.1,
      rpm: 5500,
      source: 'https://superautoinfo.blogspot.com/2013/07/2013-lamborghini-aventador-lp-700-4.html',
    },
    powerKw: {
      value: 514.5,
      rpm: 8250,
      source: 'https://superautoinfo.blogspot.com/2013/07/2013-lamborghini-aventador-lp-700-4.html',
    },
  },
  v16: {
    name: 'Cizeta V16T',
    torqueNm: {
      value: 542.3,
      rpm: 6000,
      source: 'https://gtspeed.us/2016/02/03/engine-of-the-week-cizeta-v16t-gt-speed',
    },
    powerKw: {
      value: 402.7,
      rpm: 8000,
      source: 'https://gtspeed.us/2016/02/03/engine-of-the-week-cizeta-v16t-gt-speed',
    },
  },
};
