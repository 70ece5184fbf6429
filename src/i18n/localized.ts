type PluralForm = 'one' | 'many' | 'other';

/** English's keys, with the plural forms that another language needs. */
export type Localized<English, Forms extends PluralForm> = {
  [
    Key in keyof English as Key extends `${infer Stem}_${PluralForm}`
      ? `${Stem}_${Forms}`
      : Key
  ]: English[Key] extends string ? string : Localized<English[Key], Forms>;
};
