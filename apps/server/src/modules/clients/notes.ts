import { MAX_NOTES, Refusal, zonedTime } from '@fullchair/domain';
import type { Note, Request } from '@fullchair/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { uuids } from '../../db/columns';
import { only } from '../../db/rows';
import { clientNotes } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';
import { changeClients, loadOwnClient } from './records';

/** Pinned first, then newest. */
export async function listNotes(
  ctx: ProContext,
  clientIds: string[],
): Promise<(Note & { clientId: string })[]> {
  const rows = await ctx.db
    .select()
    .from(clientNotes)
    .where(sql`${clientNotes.clientId} = any(${uuids(clientIds)})`)
    .orderBy(desc(clientNotes.isPinned), desc(clientNotes.at));
  return rows.map((note) => ({ ...note, at: zonedTime(note.at, ctx.business.timezone) }));
}

export function saveNote(
  ctx: ProContext,
  { id, noteId, ...note }: Request<'saveNote'>,
): Promise<void> {
  return changeClients(ctx, async (tx) => {
    await loadOwnClient(tx, id);
    const isClientNote = eq(clientNotes.clientId, id);
    const stored = await tx.db.select({ id: clientNotes.id }).from(clientNotes).where(isClientNote);
    // A merge or an import can exceed `MAX_NOTES`, so the limit applies to new notes only.
    if (stored.length >= MAX_NOTES && !stored.some((row) => row.id === noteId))
      throw new Refusal('conflict', `A client can have up to ${MAX_NOTES} notes.`);
    await tx.db
      .insert(clientNotes)
      .values({ ...note, id: noteId, clientId: id, at: tx.now() })
      .onConflictDoUpdate({ target: clientNotes.id, set: note, setWhere: isClientNote })
      .returning()
      .then(only);
  });
}

export function removeNote(ctx: ProContext, { id, noteId }: Request<'removeNote'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    await loadOwnClient(tx, id);
    await tx.db
      .delete(clientNotes)
      .where(and(eq(clientNotes.id, noteId), eq(clientNotes.clientId, id)));
  });
}
