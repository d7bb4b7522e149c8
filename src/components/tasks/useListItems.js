import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { DURATIONS_MS } from '../../constants/tokens';

function flattenSections(sections) {
  const items = [];
  sections.forEach(section => {
    const { tasks, header, footer } = section;
    const sectionKey = section.date ?? section.kind;
    items.push({ key: `header:${sectionKey}`, element: header, section });
    tasks.forEach((task, index) =>
      items.push({
        key: task.id,
        task,
        isFirst: index === 0,
        isLast: index === tasks.length - 1 && !footer,
      }),
    );
    if (footer) {
      items.push({ key: `footer:${sectionKey}`, element: footer });
    }
  });
  return items;
}

/** `item.status` overrides that of `item.task`, which is stale while the list is frozen. */
function toggleStatus(item) {
  const isDone = (item.status ?? item.task.status) === 'done';
  return { ...item, status: isDone ? 'pending' : 'done' };
}

/**
 * The headers, rows and footers of `sections` as one list. After a one-off task
 * is toggled, `freezeWithToggledTask(taskId)` keeps the rendered items for
 * DURATIONS_MS.hold, so that its circle fills before the row leaves and no row
 * moves between consecutive taps.
 */
export function useListItems(sections) {
  const currentItems = useMemo(() => flattenSections(sections), [sections]);
  const [frozenItems, setFrozenItems] = useState(null);
  const items = frozenItems ?? currentItems;
  const renderedItems = useRef(items);

  useEffect(() => {
    renderedItems.current = items;
  }, [items]);

  useEffect(() => {
    if (frozenItems === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setFrozenItems(null), DURATIONS_MS.hold);
    return () => clearTimeout(timeoutId);
  }, [frozenItems]);

  const freezeWithToggledTask = useCallback(
    taskId =>
      setFrozenItems(
        renderedItems.current.map(item =>
          item.key === taskId ? toggleStatus(item) : item,
        ),
      ),
    [],
  );

  return { items, freezeWithToggledTask };
}
