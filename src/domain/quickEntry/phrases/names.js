import { createPhraseTable } from './phraseTable';

const PATTERNS = [
  'black|good|casual|tgi friday',
  'cyber|easter monday',
  'easter|palm|mothering sunday',
  'ash wednesday',
  'fat|shrove|giving|taco|ruby|super|pancake tuesday',
  'maundy|throwback thursday',
  'sunday school|times|best',
  'saturday night live',
  'friday night lights',
  'monday night football',
  'usa|psychology today',
  'today|tonight show',
  'high noon',
  '1/2 and 1/2',
  '7 - 11',
  'seven - eleven',
  'henry the 8th',
  'mon cheri|chéri|ami|amour',
  'stir fri',
  'newly wed|weds',
  'the sun|sat',
  'the daily',
  'us|entertainment weekly',
  'sat prep|test|exam|practice|score|scores|nav',
  'sun cream|screen|block|lotion|hat|glasses|room',
  'everyday bag|carry|clothes|essentials|items|life|makeup|math|shoes|use|wear',
];

/** Names and compounds that contain a keyword but do not say when a task is due. */
export const NAMES = createPhraseTable(
  {},
  PATTERNS.map(pattern => [pattern, { type: 'text' }]),
);
