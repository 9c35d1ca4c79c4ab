import { parseSettings } from './settings';

const korean = { language: 'ko', units: 'metric' } as const;

test('a first launch has the inline four on GUARD, in the device’s language and units', () => {
  expect(parseSettings(undefined, korean)).toMatchObject({
    selectedEngineId: 'inline4',
    clutchMode: 'GUARD',
    driveMode: 'COMFORT',
    level: 'Driver',
    listenPos: 'exhaust',
    ...korean,
  });
});

test('an invalid value falls back alone', () => {
  const stored = {
    language: 'fr',
    units: 'imperial',
    clutchMode: 7,
    level: 'Lab',
    gearboxes: { inline4: 'cvt', inline6: 'dct7' },
  };
  const settings = parseSettings(stored, korean);
  expect(settings).toMatchObject({ language: 'ko', units: 'imperial', clutchMode: 'GUARD', level: 'Lab' });
  expect(settings.gearboxes).toEqual({ inline6: 'dct7' });
});
