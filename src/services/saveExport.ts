import type {FilesAdapter, LocalFile} from '../types/adapters';

/** Lets the user save a file that was downloaded for this purpose, then deletes the app's copy. */
export async function saveExport(
  files: FilesAdapter,
  file: LocalFile,
): Promise<'saved' | 'cancelled'> {
  try {
    return await files.save(file);
  } finally {
    // The next launch deletes a file that remains.
    files.remove(file).catch(() => undefined);
  }
}
