import { Refusal } from '@ca/core/accounts/refusals';
import { type Attachment, LIMITS, MEGABYTE } from '@ca/core/assistant/protocol';
import { MINUTE } from '@ca/core/clock';
import { LRUCache } from 'lru-cache';
import type { Reading } from './read';

export interface Upload {
  userId: string;
  size: number;
  received: number;
  pieces: Buffer[];
  /** Kept, so that a follow-up does not wait for OCR again. */
  reading?: Reading;
}

/** Attachments, in this node's memory only and not for long. */
export class Uploads {
  private readonly held = new LRUCache<string, Upload>({
    maxSize: 512 * MEGABYTE,
    sizeCalculation: ({ size }) => size,
    ttl: 15 * MINUTE,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });

  /** Returns how much has arrived. A piece that does not start there is ignored, so sending one twice is safe. */
  append(userId: string, fileId: string, { size, offset }: { size: number; offset: number }, piece: Buffer): number {
    if (offset + piece.length > size) throw new Refusal('too-large', 'That is more than the file’s stated size.');
    const key = `${userId}/${fileId}`;
    const known = this.held.get(key);
    const upload = known?.size === size ? known : this.begin(key, { userId, size, received: 0, pieces: [] });
    if (offset === upload.received && piece.length > 0) {
      upload.pieces.push(piece);
      upload.received += piece.length;
    }
    return upload.received;
  }

  whole(userId: string, { id, sizeBytes }: Attachment): Upload {
    const upload = this.held.get(`${userId}/${id}`);
    if (upload?.received !== sizeBytes || upload.size !== sizeBytes) throw new Refusal('attachment-missing');
    return upload;
  }

  clear(): void {
    this.held.clear();
  }

  /** One user's files push out their own oldest, before anyone else's. */
  private begin(key: string, upload: Upload): Upload {
    const own = [...this.held.entries()].filter(([, { userId }]) => userId === upload.userId);
    for (const [oldest] of own.slice(LIMITS.filesPerRequest - 1)) this.held.delete(oldest);
    this.held.set(key, upload);
    return upload;
  }
}
