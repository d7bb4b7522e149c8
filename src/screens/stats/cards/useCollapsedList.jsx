import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

/**
 * Shows `limit` items until `toggleButton` is pressed. A single extra item is
 * shown at once, since the button would need as much height.
 */
export function useCollapsedList(items, limit, tone) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length > limit + 1;
  const label = isExpanded
    ? t('stats.showFewer')
    : t('stats.showMore', { count: items.length - limit });
  return {
    visibleItems: isCollapsible && !isExpanded ? items.slice(0, limit) : items,
    toggleButton: isCollapsible && (
      <Button
        label={label}
        variant="plain"
        size="small"
        tone={tone}
        className="-mb-2 mt-1"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
  };
}
