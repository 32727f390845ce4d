export interface StringTree {
  [key: string]: string | StringTree;
}

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

interface StringGroup<English> {
  en: English;
  fr: NoInfer<Translation<English>>;
}

/** Declares one i18next namespace. The compiler requires `fr` to have exactly the keys of `en`. */
export function defineStrings<English extends StringTree>(
  group: StringGroup<English>,
): StringGroup<English> {
  return group;
}
