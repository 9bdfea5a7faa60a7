import type {UseMutationResult} from '@tanstack/react-query';

interface ConflictOptions<Item> {
  /** The version that the user has seen, and that a save replaces. */
  base: Item | undefined;
  /** The server's latest version. */
  current: Item | undefined;
  save: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'reset'>;
  setBase: (item: Item | undefined) => void;
  resetForm: (item: Item | undefined) => void;
}

interface ConflictState {
  hasConflict: boolean;
  keepOwnVersion: () => void;
  adoptCurrentVersion: () => void;
}

/** Detects a colleague's edit to the item in a form, and returns the two ways to resolve it. */
export function buildConflictState<Item extends {version: number}>({
  base,
  current,
  save,
  setBase,
  resetForm,
}: ConflictOptions<Item>): ConflictState {
  function keepOwnVersion(): void {
    setBase(current);
    save.reset();
  }

  function adoptCurrentVersion(): void {
    keepOwnVersion();
    resetForm(current);
  }

  // The user's own save also changes `current.version`.
  const hasConflict =
    !save.isPending && !save.isSuccess && current?.version !== base?.version;
  return {hasConflict, keepOwnVersion, adoptCurrentVersion};
}
