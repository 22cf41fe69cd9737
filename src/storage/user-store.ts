import { createStore, type Row as StoreRow } from 'tinybase/store';
import {
  HELD_TABLES,
  keyOf,
  TABLE_NAMES,
  type Change,
  type HeldTable,
  type Records,
  type Row,
} from './records';
import { StartError } from './start-error';
import { migrate, readTable, reviewsByDay, setAside, writeChanges, type Connection } from './user-database';

export type WriteTrouble = 'retrying' | 'failed';

/** Reverses a committed action exactly. It resolves to nothing if that could not be stored. */
export type Undo = () => Promise<Undo | undefined>;

interface Options {
  /** Whether the dictionary has this word. Records of other words are kept, but not shown. */
  has: (lexemeId: number) => boolean;
  onTrouble: (trouble: WriteTrouble) => void;
}

async function load(connection: Connection): Promise<Change[]> {
  try {
    await migrate(connection);
    const tables = await Promise.all(HELD_TABLES.map((name) => readTable(connection, name)));
    for (const { name, invalid } of tables) {
      // A row that cannot be moved, as on a full disk, is skipped now and moved at a later start.
      if (invalid.length > 0) await setAside(connection, name, invalid).catch(() => {});
    }
    return tables.map(({ name, rows }) => ({ table: name, put: rows }) as Change);
  } catch (error) {
    throw error instanceof StartError ? error : new StartError('records', error);
  }
}

/**
 * The user's records. Screens read a reactive store, which changes only after SQLite has committed.
 * If the load fails there is no store, so nothing can be written over what is on disk.
 */
export async function openUserStore(connection: Connection, { has, onTrouble }: Options) {
  const store = createStore();
  const apply = (changes: Change[]) =>
    store.transaction(() => {
      for (const { table, clear, remove = [], put = [] } of changes) {
        if (table === 'reviews') continue;
        if (clear) store.delTable(table);
        for (const row of remove) store.delRow(table, keyOf(table, row));
        for (const row of put) store.setRow(table, keyOf(table, row), row);
      }
    });
  apply(await load(connection));

  // The store hands out copies, so each table's rows are copied once and then patched row by row.
  const views = new Map<string, { byKey: Map<string, StoreRow>; visible?: StoreRow[] }>();
  store.addRowListener(null, null, (_, table, key) => {
    const view = views.get(table);
    if (!view) return;
    view.visible = undefined;
    if (store.hasRow(table, key)) view.byKey.set(key, store.getRow(table, key));
    else view.byKey.delete(key);
  });
  function viewOf(table: HeldTable) {
    const view = views.get(table) ?? {
      byKey: new Map(store.getRowIds(table).map((key) => [key, store.getRow(table, key)])),
    };
    views.set(table, view);
    return view;
  }

  function find<Name extends HeldTable>(table: Name, key: Partial<Row<Name>>): Row<Name> | undefined {
    return viewOf(table).byKey.get(keyOf(table, key)) as Row<Name> | undefined;
  }

  function inverseOf({ table, remove = [], put = [] }: Change): Change {
    const before =
      table === 'reviews' ? remove : [...remove, ...put].flatMap((row) => find(table, row) ?? []);
    return { table, remove: put, put: before } as Change;
  }

  let lastTask: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  /**
   * Stores one action as one transaction, after all earlier ones. `plan` runs when its turn comes,
   * so it sees their effect. A failed write is tried once more, and then resolves to nothing.
   */
  function commit(plan: () => Change[]): Promise<Undo | undefined> {
    return inTurn(async () => {
      const changes = plan();
      for (const trouble of ['retrying', 'failed'] as const) {
        try {
          await writeChanges(connection, changes);
        } catch {
          onTrouble(trouble);
          continue;
        }
        const inverse = changes.filter(({ clear }) => !clear).map(inverseOf);
        apply(changes);
        return () => commit(() => inverse);
      }
      return undefined;
    });
  }

  return {
    commit,
    find,
    /** Every row, those of words that the dictionary lacks included. */
    stored: <Name extends HeldTable>(table: Name) => [...viewOf(table).byKey.values()] as Row<Name>[],
    /** The rows to show. The array stays the same until the table changes. */
    rows<Name extends HeldTable>(table: Name): readonly Row<Name>[] {
      const view = viewOf(table);
      view.visible ??= [...view.byKey.values()].filter(
        ({ lexemeId }) => typeof lexemeId !== 'number' || has(lexemeId),
      );
      return view.visible as Row<Name>[];
    },
    subscribe(table: HeldTable, listener: () => void) {
      const id = store.addTableListener(table, () => queueMicrotask(listener));
      return () => void store.delListener(id);
    },
    /** For each day, the logged reviews of words that the dictionary lacks. */
    hiddenReviews() {
      const hidden = this.stored('cards')
        .map(({ lexemeId }) => lexemeId)
        .filter((id) => !has(id));
      return inTurn(() => reviewsByDay(connection, hidden));
    },
    everything: () =>
      inTurn(async () => {
        const tables = await Promise.all(TABLE_NAMES.map((name) => readTable(connection, name)));
        return Object.fromEntries(tables.map(({ name, rows }) => [name, rows])) as Records;
      }),
  };
}

export type UserStore = Awaited<ReturnType<typeof openUserStore>>;
