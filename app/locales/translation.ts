/** The keys of an English file, each with a text of its own. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

export type FaultTexts<Faults> = Record<keyof Faults, string>;
