const OPACITY_BY_LEVEL = [1, 0.25, 0.48, 0.74, 1];

// From these levels, `on-primary` has more contrast than `foreground`.
const INVERTED_TEXT_LEVELS = { light: 4, dark: 3 };

export const HEAT_LEVELS = OPACITY_BY_LEVEL.map((_, level) => level);

export function getHeatFill(level, tone, colors) {
  return {
    fill: colors[level === 0 ? 'card-muted' : tone],
    fillOpacity: OPACITY_BY_LEVEL[level],
  };
}

export function getHeatTextTone(level, scheme) {
  if (level === 0) {
    return 'foreground-muted';
  }
  return level >= INVERTED_TEXT_LEVELS[scheme] ? 'on-primary' : 'foreground';
}
