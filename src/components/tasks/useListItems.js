import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { DURATIONS_MS } from '../../constants/tokens';

function flattenSections(sections) {
  const items = [];
  sections.forEach(section => {
    items.push({ key: `section:${section.date ?? section.kind}`, section });
    section.tasks.forEach((task, index) =>
      items.push({
        key: task.id,
        task,
        isFirst: index === 0,
        isLast: index === section.tasks.length - 1,
      }),
    );
  });
  return items;
}

function toggleItem(items, taskId) {
  return items.map(item =>
    item.key === taskId ? { ...item, isToggled: !item.isToggled } : item,
  );
}

/**
 * The headers and rows of `sections` as one list. `holdToggledRow` freezes the
 * list briefly after a task was ticked and stored, so that its circle fills
 * before it leaves, and rows do not move under a series of taps.
 */
export function useListItems(sections) {
  const currentItems = useMemo(() => flattenSections(sections), [sections]);
  const [heldItems, setHeldItems] = useState(null);
  const items = heldItems ?? currentItems;
  const shownItems = useRef(items);

  useEffect(() => {
    shownItems.current = items;
  }, [items]);

  useEffect(() => {
    if (heldItems === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHeldItems(null), DURATIONS_MS.hold);
    return () => clearTimeout(timeoutId);
  }, [heldItems]);

  const holdToggledRow = useCallback(
    taskId => setHeldItems(toggleItem(shownItems.current, taskId)),
    [],
  );

  return { items, holdToggledRow };
}
