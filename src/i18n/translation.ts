/** The keys of an English namespace, with any string as each value. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string
    ? string
    : Translation<Namespace[Key]>;
};
