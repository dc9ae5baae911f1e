import type { Batch, Bytes, KeyValue } from './ports';
import { seal, unseal } from './sealing';

/** Storage seen through the data key. Every value is bound to the key that it is stored under. */
export class SealedStorage {
  constructor(
    private readonly plain: KeyValue,
    private readonly key: CryptoKey,
  ) {}

  /** Undefined when absent, null when damaged. */
  async get(name: string): Promise<Bytes | null | undefined> {
    const sealed = await this.plain.get(name);
    return sealed && unseal(this.key, name, sealed);
  }

  keys(prefix: string): Promise<string[]> {
    return this.plain.keys(prefix);
  }

  /** A damaged value comes back as null. */
  async entries(prefix: string): Promise<[name: string, value: Bytes | null][]> {
    const stored = await this.plain.entries(prefix);
    return Promise.all(stored.map(async ([name, sealed]) => [name, await unseal(this.key, name, sealed)]));
  }

  async write(batch: Batch): Promise<void> {
    const sealed = [...batch].map(
      async ([name, clear]) => [name, clear && (await seal(this.key, name, clear))] as const,
    );
    await this.plain.write(new Map(await Promise.all(sealed)));
  }
}
