import { clampValue } from './scale';

const MIN_LABEL_GAP = 4;

function positionLabels(texts, { bandWidth, width, characterWidth }) {
  return texts.flatMap((text, index) => {
    if (text === null) {
      return [];
    }
    const halfWidth = (text.length * characterWidth) / 2;
    const center = clampValue(
      (index + 0.5) * bandWidth,
      halfWidth,
      width - halfWidth,
    );
    return [{ index, text, center, halfWidth }];
  });
}

function isOverlapping(label, previous) {
  return (
    label.center - previous.center <
    label.halfWidth + previous.halfWidth + MIN_LABEL_GAP
  );
}

function removeOverlaps(labels) {
  return labels.reduce(
    (kept, label) =>
      kept.length > 0 && isOverlapping(label, kept[kept.length - 1])
        ? kept
        : [...kept, label],
    [],
  );
}

/**
 * Positions the first set that fits, or else as much of the last set as fits.
 * @param {(?string)[][]} labelSets one text or null per band, most detailed set first
 * @param {{bandWidth: number, width: number, characterWidth: number}} metrics
 * @returns {{index: number, text: string, center: number, halfWidth: number}[]}
 */
export function layoutLabels(labelSets, metrics) {
  const layouts = labelSets.map(texts => positionLabels(texts, metrics));
  return (
    layouts.find(labels => removeOverlaps(labels).length === labels.length) ??
    removeOverlaps(layouts[layouts.length - 1])
  );
}
