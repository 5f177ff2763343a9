import type {
  Book,
  BookRecords,
  Category,
  HistoryWrite,
  Profile,
  RecommendationSet,
  RecordWrite,
  SetItem,
  Slot,
} from '@/api/generated/schema';
import type { ListName } from '@/offline/libraryWrite';

const SLOT_LABELS: Record<Slot, string> = {
  taste: 'Taste match',
  popular: 'Popular',
  acclaimed: 'Acclaimed',
};

/** One reader's data on the fake server. Tests read it, and write it as another device would. */
export class FakeAccount {
  profile: Profile;
  password: string | null = 'three-books';
  sets: Record<Category, RecommendationSet | null> = { fiction: null, nonfiction: null };
  usedSetCounts: Record<Category, number> = { fiction: 0, nonfiction: 0 };
  readonly setsByIdempotencyKey = new Map<string, RecommendationSet>();
  private readonly records = new Map<string, BookRecords>();
  private readonly changeTimes = new Map<string, string>();
  private readonly shownIds = new Set<string>();
  private readonly replacedItems = new Map<string, SetItem>();
  private setCount = 0;

  constructor(
    id: string,
    email: string,
    private readonly getBooks: () => Book[],
  ) {
    this.profile = {
      id,
      email,
      created_at: '2024-01-01T00:00:00.000Z',
      is_premium: false,
      premium_expires_at: null,
      default_category: 'fiction',
      has_password: true,
      taste_reset_at: null,
    };
  }

  getRecords(bookId: string): BookRecords {
    return this.records.get(bookId) ?? { history: null, saved: null, dismissed: null };
  }

  /** Newest first. */
  listRecords<List extends ListName>(list: List) {
    return [...this.records.values()]
      .map((records) => records[list])
      .filter((record) => record !== null)
      .sort((a, b) => b.created_at.localeCompare(a.created_at));
  }

  listBookIds(list: ListName) {
    return this.listRecords(list).map((record) => record.book_id);
  }

  putRecord(list: ListName, bookId: string, write: Partial<HistoryWrite> = {}) {
    return this.applyWrite(bookId, write, (records, changed_at) => {
      const created_at = write.created_at ?? records[list]?.created_at ?? changed_at;
      const record = { book_id: bookId, created_at, changed_at };
      if (list === 'dismissed') this.replaceBook(bookId);
      if (list !== 'history') return { ...records, saved: null, dismissed: null, [list]: record };
      const {
        source = 'detail',
        rating = records.history?.rating ?? null,
        finished_on = records.history?.finished_on ?? null,
      } = write;
      const kind = (write.keep_loved ? records.history?.kind : write.kind) ?? 'read';
      const history = { ...record, kind, source, rating, finished_on };
      return { ...records, history, dismissed: null };
    });
  }

  deleteRecord(list: ListName, bookId: string, write: RecordWrite = {}) {
    return this.applyWrite(bookId, write, (records) => {
      const item = list === 'dismissed' ? this.replacedItems.get(bookId) : undefined;
      if (item) this.updateItem(item.book, item.slot, item);
      return { ...records, [list]: null };
    });
  }

  /** The category's books without a record, in catalog order. */
  listUnrecordedBooks(category: Category) {
    return this.getBooks().filter(
      (book) =>
        book.owner_id === null &&
        book.is_fiction === (category === 'fiction') &&
        Object.values(this.getRecords(book.id)).every((record) => record === null),
    );
  }

  /** Does not count as usage. */
  createSet(category: Category): RecommendationSet {
    this.replacedItems.clear();
    const slots = Object.keys(SLOT_LABELS) as Slot[];
    const items = slots.flatMap((slot) => this.pickItem(category, slot) ?? []);
    const id = `set-${++this.setCount}`;
    this.sets[category] = { id, category, created_at: new Date().toISOString(), items };
    return this.sets[category];
  }

  /** The last write wins, by book; the real server decides field by field. */
  private applyWrite(
    bookId: string,
    { changed_at = new Date().toISOString() }: RecordWrite,
    update: (records: BookRecords, changedAt: string) => BookRecords,
  ) {
    if (changed_at >= (this.changeTimes.get(bookId) ?? '')) {
      this.changeTimes.set(bookId, changed_at);
      this.records.set(bookId, update(this.getRecords(bookId), changed_at));
    }
    return this.getRecords(bookId);
  }

  private pickItem(category: Category, slot: Slot): SetItem | undefined {
    const book = this.listUnrecordedBooks(category).find(({ id }) => !this.shownIds.has(id));
    if (!book) return undefined;
    this.shownIds.add(book.id);
    const reason = { reason: 'Because you read Finished 1', reason_emphasis: 'Finished 1' };
    return { slot, label: SLOT_LABELS[slot], ...reason, score: 1, book };
  }

  private replaceBook(bookId: string) {
    for (const set of Object.values(this.sets)) {
      const item = set?.items.find(({ book }) => book.id === bookId);
      if (!set || !item) continue;
      this.replacedItems.set(bookId, item);
      this.updateItem(item.book, item.slot, this.pickItem(set.category, item.slot));
    }
  }

  private updateItem(book: Book, slot: Slot, item: SetItem | undefined) {
    const set = this.sets[book.is_fiction ? 'fiction' : 'nonfiction'];
    if (!set) return;
    set.items = Object.keys(SLOT_LABELS).flatMap(
      (name) => (name === slot ? item : set.items.find((other) => other.slot === name)) ?? [],
    );
  }
}
