import type { en } from './en';

type WithAnyText<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : WithAnyText<Messages[Key]>;
};

/** Exactly the keys of the English messages, so a missing or unknown key fails the type check. */
export type Translation = WithAnyText<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
