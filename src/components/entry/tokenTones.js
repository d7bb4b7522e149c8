import { PRIORITY_TONES } from '../../constants/tokens';

const TONE_BY_TYPE = {
  date: 'primary',
  time: 'primary',
  category: 'focus',
  repeat: 'streak',
  end: 'streak',
};

/** The palette role of a token of `entry`, in its chip and in the examples. */
export function getTokenTone(token, entry) {
  return TONE_BY_TYPE[token.type] ?? PRIORITY_TONES[entry.priority];
}
