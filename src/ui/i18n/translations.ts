type Wording<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Wording<English[Key]>;
};

/** Pairs a feature's strings, so that a key missing from either language is a type error. The Korean is model-written. */
export function translations<English>(
  en: English,
  ko: NoInfer<Wording<English>>,
): { en: English; ko: Wording<English> } {
  return { en, ko };
}
