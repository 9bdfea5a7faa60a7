import type {PublishedRecord, RecordEntry} from '../api/record';
import type {ScopedStorage} from './EncryptedStorage';

const MANIFEST_NAME = 'record';
// Android cannot read a stored value above 2 MB. A chunk of the largest entries stays below that.
const ENTRIES_PER_CHUNK = 32;

type Manifest = Omit<PublishedRecord, 'entries'> & {chunkCount: number};
type Chunk = Pick<PublishedRecord, 'retrievedAt' | 'entries'>;

function listChunkNames(chunkCount: number): string[] {
  return Array.from({length: chunkCount}, (_, index) => `record/${index}`);
}

/** Returns null unless every chunk belongs to the manifest, so a record is never partial. */
export async function readCachedRecord(
  storage: ScopedStorage,
): Promise<PublishedRecord | null> {
  const manifest = await storage.getItem<Manifest>(MANIFEST_NAME);
  if (!manifest) {
    return null;
  }
  const {chunkCount, ...details} = manifest;
  const entries: RecordEntry[] = [];
  for (const name of listChunkNames(chunkCount)) {
    const chunk = await storage.getItem<Chunk>(name);
    if (chunk?.retrievedAt !== manifest.retrievedAt) {
      return null;
    }
    entries.push(...chunk.entries);
  }
  return {...details, entries};
}

/** Writes the manifest first, so an interrupted write cannot leave a retracted entry readable. */
export async function writeCachedRecord(
  storage: ScopedStorage,
  {entries, ...details}: PublishedRecord,
): Promise<void> {
  const previous = await storage.getItem<Manifest>(MANIFEST_NAME);
  const chunkCount = Math.ceil(entries.length / ENTRIES_PER_CHUNK);
  const surplusNames = listChunkNames(previous?.chunkCount ?? 0).slice(
    chunkCount,
  );
  await Promise.all([
    storage.setItem(MANIFEST_NAME, {...details, chunkCount} satisfies Manifest),
    ...surplusNames.map(name => storage.removeItem(name)),
    ...listChunkNames(chunkCount).map((name, index) => {
      const start = index * ENTRIES_PER_CHUNK;
      return storage.setItem(name, {
        retrievedAt: details.retrievedAt,
        entries: entries.slice(start, start + ENTRIES_PER_CHUNK),
      } satisfies Chunk);
    }),
  ]);
}
