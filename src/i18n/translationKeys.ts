import type { en } from './locales/en';

type LeafPath<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? Name
    : `${Name}.${LeafPath<Tree[Name]>}`;
}[keyof Tree & string];

type WithoutPluralSuffix<Path> = Path extends `${infer Stem}_${'one' | 'other'}` ? Stem : Path;
type ParentOfBody<Path> = Path extends `${infer Parent}.body` ? Parent : never;

export type TranslationKey = WithoutPluralSuffix<LeafPath<typeof en>>;

/** A key whose entry has a `title` and a `body`. */
export type WarningKey = ParentOfBody<TranslationKey>;
