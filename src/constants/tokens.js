export const PALETTES = {
  light: {
    background: '#F8F7F3',
    card: '#FFFFFF',
    'card-muted': '#F1F2EE',
    selected: '#FFFFFF',
    foreground: '#111827',
    'foreground-muted': '#5F6875',
    border: '#E6E7E3',
    outline: '#868E99',
    primary: '#2F6F3F',
    'on-primary': '#FFFFFF',
    'primary-soft': '#7CC392',
    'primary-surface': '#E7F5EC',
    focus: '#4A55CF',
    'focus-soft': '#AEB3EA',
    'focus-surface': '#ECEEFD',
    streak: '#A84D08',
    'streak-surface': '#FFF4E6',
    danger: '#C02B2B',
    'danger-surface': '#FDECEC',
    scrim: '#111827',
    thumb: '#FFFFFF',
  },
  dark: {
    background: '#0F172A',
    card: '#1E293B',
    'card-muted': '#273549',
    selected: '#42536B',
    foreground: '#F1F5F9',
    'foreground-muted': '#9FADC0',
    border: '#334155',
    outline: '#76859B',
    primary: '#5FC47A',
    'on-primary': '#07210F',
    'primary-soft': '#2F7D4A',
    'primary-surface': '#17362A',
    focus: '#9AA5FF',
    'focus-soft': '#566193',
    'focus-surface': '#2A3360',
    streak: '#F5B24A',
    'streak-surface': '#3A2C12',
    danger: '#F98A8A',
    'danger-surface': '#3F2028',
    scrim: '#000000',
    thumb: '#FFFFFF',
  },
};

export const SHADOWS = {
  light: {
    card: { boxShadow: '0 2px 4px rgba(17, 24, 39, 0.05)' },
    floating: { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.14)' },
  },
  dark: {
    card: {},
    floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.45)' },
  },
};

export const CATEGORY_COLORS = {
  blue: '#4C8DF6',
  pink: '#E8618C',
  amber: '#E9A23B',
  violet: '#8B6FE8',
  teal: '#2FB3A5',
  orange: '#E8704A',
  lime: '#7FB241',
  brown: '#B0855B',
};

export const INBOX_COLOR = '#8A94A3';

/** Palette role by task priority, from none (0) to high (3). */
export const PRIORITY_TONES = ['outline', 'focus', 'streak', 'danger'];

/** [font size, line height] in points. */
export const TYPE_SCALE = {
  timer: [60, 70],
  title: [30, 36],
  headline: [22, 28],
  heading: [17, 22],
  row: [16, 21],
  section: [15, 20],
  control: [14, 19],
  caption: [13, 18],
  axis: [11, 14],
};

export const RADII = { sheet: 28, card: 22, control: 16, tile: 12 };

/** Named lengths in points, beside Tailwind's scale of 4-point steps. */
export const SIZES = {
  fade: 16,
  gutter: 20,
  // A check circle, and the column of a row's icon.
  icon: 26,
  chip: 34,
  touch: 44,
  field: 52,
  // From a card's edge to the text of a row with an icon.
  indent: 54,
  row: 56,
  content: 600,
};

export const DURATIONS_MS = { fade: 160, sheet: 240, hold: 420, chart: 400 };

export const TAB_BAR = { height: 66, sideMargin: 16, minBottomMargin: 12 };
