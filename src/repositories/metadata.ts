import { z } from 'zod';

import { parseJson } from './parseJson';
import type { User } from './types';

const ownerSchema = z.object({ id: z.string(), email: z.string() });

const metadataSchema = z.object({
  /** The position of the last stored pull. Null pulls from the start. */
  cursor: z.string().nullable(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  /** Whether a pull has reached the last page on this device. */
  hasDownloaded: z.boolean(),
  /** Whether an unreadable shard was set aside and the user has yet to dismiss the notice. */
  hasRecovered: z.boolean(),
});

export type Metadata = z.infer<typeof metadataSchema>;

export const INITIAL_METADATA: Metadata = {
  cursor: null,
  clockOffsetMs: 0,
  hasDownloaded: false,
  hasRecovered: false,
};

export function parseOwner(text: string | null | undefined): User | null {
  return ownerSchema.safeParse(parseJson(text)).data ?? null;
}

/** Missing or unreadable metadata costs only a full download. */
export function parseMetadata(text: string | null | undefined): Metadata {
  return metadataSchema.safeParse(parseJson(text)).data ?? INITIAL_METADATA;
}
