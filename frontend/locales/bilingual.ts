type ArabicPlural = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The same keys as the English, with all six Arabic forms wherever the English has a plural. */
type Arabic<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPlural}` : Key
  ]: English[Key] extends string ? string : Arabic<English[Key]>;
};

/** An English plural needs its singular too. */
type Singulars<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_one` : Key
  ]: English[Key] extends string ? string : Singulars<English[Key]>;
};

/** One feature's text. A missing or extra translation is a type error, which fails the build. */
export const bilingual = <English>(
  en: English & NoInfer<Singulars<English>>,
  ar: NoInfer<Arabic<English>>,
): { en: English; ar: Arabic<English> } => ({ en, ar });
