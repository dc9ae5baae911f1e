import { KINDS } from '../records/catalog';
import { entryTable } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { addAnnex } from './annex';
import { addDeployment } from './deployment';
import { addMapSample } from './map';
import { addPromises } from './promises';
import { addReadySample } from './ready';
import { addSites } from './sites';

export function removeSample(tx: Transaction): void {
  for (const kind of KINDS) {
    for (const [id, entry] of tx.store.rows(entryTable(kind))) if (entry.sample) tx.erase(kind, id);
  }
}

/** Loads the fictional deployment, in place of whatever is left of an earlier one. */
export function loadSample(tx: Transaction): void {
  removeSample(tx);
  addMapSample(tx);
  addDeployment(tx);
  addPromises(tx);
  addSites(tx);
  addReadySample(tx);
  addAnnex(tx);
}
