import { chunk, recordOf } from '@/core/collections';
import type { Group } from '@/core/model/group';
import { ROW_KINDS, type RowKind, type StoredRow } from '@/core/model/rows';
import type { Vault } from '@/lib/storage/vault';
import type { Replica } from './replica';
import type { Table } from './table';

/** In characters of JSON: small enough to rewrite at each change, and far below Android's 2 MB for a row. */
const PIECE_SIZE = 32_000;
const PIECES_PER_READ = 4;

/** Written last, and the only thing that names the pieces: until it is, the copy on disk is the old one, whole. */
export interface Manifest {
  group: Group;
  /** True if the pieces hold every row of `group`. */
  complete: boolean;
  through: Record<RowKind, number>;
  pieces: Record<RowKind, number[]>;
}

interface Piece {
  number: number;
  ids: readonly string[];
}

export const MANIFESTS = 'groups/';

/** One group's offline copy: its rows in small pieces, each written once under a new number. */
export class GroupCopy {
  private pieces = recordOf(ROW_KINDS, (): Piece[] => []);
  private lastNumber: number;
  /** Numbers that are on disk, whether or not the manifest still names them. */
  private written: Set<number>;
  private readonly folder: string;
  private manifestOnDisk = '';

  constructor(
    private readonly vault: Vault,
    private readonly replica: Replica,
    storedKeys: readonly string[],
  ) {
    this.folder = `rows/${replica.group.id}/`;
    const own = storedKeys.filter((key) => key.startsWith(this.folder));
    this.written = new Set(own.map((key) => Number(key.slice(this.folder.length))));
    this.lastNumber = Math.max(0, ...this.written);
  }

  /** Reads one collection, newest pieces first. After a damaged piece, the collection is fetched again. */
  async load(manifest: Manifest, kind: RowKind, onFirstRows?: () => void): Promise<void> {
    const table: Table = this.replica.tables[kind];
    this.manifestOnDisk = JSON.stringify(manifest);
    let isIntact = true;
    for (const [index, numbers] of chunk([...manifest.pieces[kind]].reverse(), PIECES_PER_READ).entries()) {
      const read = numbers.map(async (number) => ({ number, rows: await this.readPiece(number) }));
      for (const { number, rows } of await Promise.all(read)) {
        isIntact &&= rows !== undefined;
        if (!rows) continue;
        rows.forEach((row) => table.put(row));
        this.pieces[kind].unshift({ number, ids: rows.map(({ id }) => id) });
      }
      if (index === 0) onFirstRows?.();
    }
    table.through = isIntact ? manifest.through[kind] : 0;
    table.snapshotSeq = isIntact && manifest.complete ? manifest.group.heads[kind] : null;
  }

  /** Writes the replica as it is now, and returns the group that the disk then holds. One save at a time. */
  async save(): Promise<Group> {
    const { group, tables, complete } = this.replica;
    const contents = new Map<number, StoredRow[]>();
    const unsaved = recordOf(ROW_KINDS, (kind) => [...tables[kind].unsaved]);
    const pieces = recordOf(ROW_KINDS, (kind) => this.repack(tables[kind], contents));
    const manifest: Manifest = {
      group,
      complete,
      through: recordOf(ROW_KINDS, (kind) => Math.min(tables[kind].through, group.heads[kind])),
      pieces: recordOf(ROW_KINDS, (kind) => pieces[kind].map(({ number }) => number)),
    };

    const manifestText = JSON.stringify(manifest);
    if (manifestText === this.manifestOnDisk) return group;

    for (const kind of ROW_KINDS) tables[kind].unsaved.clear();
    try {
      for (const [number, rows] of contents) {
        this.written.add(number);
        await this.vault.set(this.folder + number, rows);
      }
      await this.vault.set(MANIFESTS + group.id, manifest);
    } catch (error) {
      for (const kind of ROW_KINDS) unsaved[kind].forEach((id) => tables[kind].unsaved.add(id));
      throw error;
    }
    this.pieces = pieces;
    this.manifestOnDisk = manifestText;
    await this.removePiecesBut(Object.values(manifest.pieces).flat());
    return group;
  }

  async erase(): Promise<void> {
    await this.removePiecesBut([]);
    await this.vault.remove([MANIFESTS + this.replica.group.id]);
  }

  private readPiece(number: number): Promise<StoredRow[] | undefined> {
    return this.vault.get<StoredRow[]>(this.folder + number).catch(() => undefined);
  }

  /** The table's pieces after its unsaved changes. New rows join the last piece; a piece that overflows splits. */
  private repack(table: Table, contents: Map<number, StoredRow[]>): Piece[] {
    const before = this.pieces[table.kind];
    if (table.unsaved.size === 0 && table.rows.size > 0) return before;

    const added = new Set(table.unsaved);
    const isStale = (id: string) => added.delete(id) || !table.rows.has(id);
    const stale = before.map(({ ids }) => ids.filter(isStale).length > 0);
    if (before.length === 0) return this.pack(table, [...added], contents);
    return before.flatMap((piece, index) => {
      const extra = index === before.length - 1 ? [...added] : [];
      return stale[index] || extra.length > 0 ? this.pack(table, [...piece.ids, ...extra], contents) : piece;
    });
  }

  private pack(table: Table, ids: readonly string[], contents: Map<number, StoredRow[]>): Piece[] {
    const packs: StoredRow[][] = [];
    let size = Infinity;
    for (const row of ids.flatMap((id) => table.rows.get(id) ?? [])) {
      if (size >= PIECE_SIZE) {
        packs.push([]);
        size = 0;
      }
      packs.at(-1)?.push(row);
      size += JSON.stringify(row).length;
    }
    return packs.map((rows) => {
      contents.set(++this.lastNumber, rows);
      return { number: this.lastNumber, ids: rows.map(({ id }) => id) };
    });
  }

  private async removePiecesBut(kept: readonly number[]): Promise<void> {
    const keep = new Set(kept);
    await this.vault.remove(
      [...this.written].filter((number) => !keep.has(number)).map((number) => this.folder + number),
    );
    this.written = keep;
  }
}
