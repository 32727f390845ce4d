import moment from 'moment';
import type { HistoryItem } from '../../../modules/credit/types';

/** Merges each run of texts on one local day into a single item. */
export function mergeTexts(items: HistoryItem[]): HistoryItem[] {
  const merged: HistoryItem[] = [];
  for (const item of items) {
    const previous = merged.at(-1);
    if (
      item.kind === 'text' &&
      previous?.kind === 'text' &&
      moment(item.createdAt).isSame(previous.createdAt, 'day')
    ) {
      previous.unitCount += item.unitCount;
      previous.costCents += item.costCents;
    } else {
      merged.push({ ...item });
    }
  }
  return merged;
}
