import { formatPhone, formatPrice, Refusal } from '@fullchair/domain';
import type { ImportPreview, ImportRequest, Output, Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { clientImports } from '../../db/tables/imports';
import type { ImportedPerson } from '../../db/tables/imports';
import { runInTransaction } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { enqueueJob } from '../../platform/jobs';
import { getToday } from '../businesses/today';
import { detectField } from './columns';
import { matchPeople } from './match';
import { readPeople } from './read-people';
import type { Reading } from './read-people';
import { readTable } from './read-table';

async function readFile(
  ctx: ProContext,
  request: ImportRequest,
): Promise<Reading & Pick<ImportPreview, 'columns'>> {
  const table = await readTable(Buffer.from(request.file, 'base64'));
  const { fields = table.headers.map(detectField), dateOrder } = request;
  const columns = table.headers.map((header, index) => ({
    header: header.slice(0, 60),
    field: fields[index] ?? null,
    sample: table.rows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, 60) ?? '',
  }));
  return { columns, ...(await readPeople(table, { fields, dateOrder, today: getToday(ctx) })) };
}

function toPreviewRow({
  line,
  name,
  phone,
  email,
  history,
}: ImportedPerson): ImportPreview['added'][number] {
  const { completedCount: visits = 0, totalSpendCents: spend = 0 } = history ?? {};
  const facts = [
    phone && formatPhone(phone),
    email,
    visits && `${visits} ${visits === 1 ? 'visit' : 'visits'}`,
    spend && formatPrice(spend),
  ];
  return { line, name, detail: facts.filter(Boolean).join(' · ') };
}

export async function previewImport(
  ctx: ProContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { people, ...reading } = await readFile(ctx, request);
  const { added, existing } = await matchPeople(ctx, ctx.business.id, people);
  return { ...reading, added: added.map(toPreviewRow), existing: existing.map(toPreviewRow) };
}

export async function startImport(
  ctx: ProContext,
  request: ImportRequest,
): Promise<Output<'startImport'>> {
  const { people, ambiguousDate } = await readFile(ctx, request);
  if (people.length === 0) throw Refusal.ofField('fields', 'Say which column holds the names.');
  if (ambiguousDate && !request.dateOrder) {
    throw Refusal.ofField(
      'dateOrder',
      `Say whether “${ambiguousDate.text}” has the month or the day first.`,
    );
  }
  return runInTransaction(ctx, async (tx) => {
    const values = { businessId: tx.business.id, people, createdAt: tx.now() };
    const { id } = await tx.db
      .insert(clientImports)
      .values(values)
      .returning({ id: clientImports.id })
      .then(only);
    await enqueueJob(tx, 'applyImport', { importId: id });
    return { id };
  });
}

export function getImport(
  ctx: ProContext,
  { id }: Request<'getImport'>,
): Promise<Output<'getImport'>> {
  const { status, percent, addedCount, existingCount } = clientImports;
  return ctx.db
    .select({ status, percent, addedCount, existingCount })
    .from(clientImports)
    .where(and(eq(clientImports.id, id), eq(clientImports.businessId, ctx.business.id)))
    .then(only);
}
