import { z } from 'zod';

// A hotel's sign-in page can answer any request with 200. Nothing on the device changes on the
// word of a reply that does not have the shape below.

const record = z.object({ type: z.string(), id: z.string(), updatedAt: z.string() });

export const thingReply = z.object({ id: z.string() });

export const grantReply = z.object({ accessToken: z.string(), user: thingReply });

export const accountReply = z.object({ user: thingReply, company: thingReply });

export const checklistsReply = z.object({ checklists: z.array(thingReply) });

export const checklistReply = thingReply.extend({ items: z.array(thingReply) });

export const inspectionReply = z.object({ inspection: record, records: z.array(record) });

export const uploadReply = z.object({ remoteKey: z.string() });

export const pullReply = z.object({
  records: z.array(record),
  conflicts: z.array(thingReply),
  next: z.string().nullable(),
  serverTime: z.iso.datetime(),
});

export const pushReply = (recordCount) =>
  z.object({
    results: z
      .array(thingReply.extend({ status: z.enum(['synced', 'conflict', 'failed']) }))
      .length(recordCount),
    serverTime: z.iso.datetime(),
  });
