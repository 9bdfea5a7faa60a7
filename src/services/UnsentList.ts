import type {FilesAdapter, StoredFile} from '../types/adapters';
import {type ReadonlyStore, Store} from '../utils/Store';
import {TaskQueue} from '../utils/TaskQueue';
import type {ScopedStorage} from './EncryptedStorage';

interface UnsentItem {
  patientId: string;
  files: StoredFile[];
}

export interface UnsentListOptions {
  storage: ScopedStorage;
  files: Pick<FilesAdapter, 'remove'>;
}

/** An observable list that changes at once in memory and is written to storage afterwards. */
export class UnsentList<Item extends UnsentItem> implements ReadonlyStore<
  Item[]
> {
  private readonly store = new Store<Item[]>([]);
  private readonly queue = new TaskQueue();
  /** Null until the stored items have been read. */
  private savedItems: Item[] | null = null;

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly name: string,
    private readonly options: UnsentListOptions,
  ) {}

  /** Resolves when storage holds the current items. The first call also reads the stored ones. */
  synchronize(): Promise<void> {
    const {storage} = this.options;
    return this.queue.run(async () => {
      if (!this.savedItems) {
        const storedItems = (await storage.getItem<Item[]>(this.name)) ?? [];
        const addedItems = this.getState();
        this.savedItems = storedItems;
        this.store.setState(
          addedItems.length ? [...storedItems, ...addedItems] : storedItems,
        );
      }
      const items = this.getState();
      if (items !== this.savedItems) {
        await storage.setItem(this.name, items);
        this.savedItems = items;
      }
    });
  }

  /** `obsoleteFiles` are deleted once storage no longer refers to them. */
  setItems(items: Item[], obsoleteFiles: StoredFile[] = []): void {
    this.store.setState(items);
    this.synchronize()
      .then(() =>
        Promise.all(obsoleteFiles.map(file => this.options.files.remove(file))),
      )
      // The items stay in memory, and the next change repeats the write.
      .catch(error => console.warn(`Cannot save name=${this.name}`, error));
  }

  /** Removes the matching items and deletes their files. */
  discard(isMatch: (item: Item) => boolean): void {
    const items = this.getState();
    const matches = items.filter(isMatch);
    if (matches.length > 0) {
      this.setItems(
        items.filter(item => !matches.includes(item)),
        matches.flatMap(item => item.files),
      );
    }
  }
}
