import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface Selection<Item> {
  items: Item[];
  /** Undefined while nothing is selected. */
  isSelected(id: string): boolean | undefined;
  toggleItem(id: string): void;
  selectAll(): void;
  clearSelection(): void;
}

/** Only `listedItems` count as selected, so an action never touches an item that has left the list. */
export function useSelection<Item extends { id: string }>(
  listedItems: Item[],
): Selection<Item> {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const items = listedItems.filter(item => selectedIds.has(item.id));
  const clearSelection = (): void => setSelectedIds(new Set());
  // The system's back action leaves the selection before it leaves the screen.
  usePreventRemove(useIsFocused() && items.length > 0, clearSelection);
  return {
    items,
    isSelected: id => (items.length > 0 ? selectedIds.has(id) : undefined),
    toggleItem(id) {
      const ids = new Set(items.map(item => item.id));
      if (!ids.delete(id)) {
        ids.add(id);
      }
      setSelectedIds(ids);
    },
    selectAll: () => setSelectedIds(new Set(listedItems.map(item => item.id))),
    clearSelection,
  };
}
