import type { TextLine } from './textLine';
import { getCenterY, getGapX, getGapY, uniteBoxes } from '../boxes';
import { findBest } from '../statistics';

/** A label, followed by its value or, in a table's header, by nothing. */
const GIVEN_NAME_LABEL = /^(?:(?:first|given) ?names?|forenames?|pr[eé]nom|vorname)(?:\s*:\s*|$)/i;
const FAMILY_NAME_LABEL = /^(?:(?:last|family) ?name|surname|nom|nachname)(?:\s*:\s*|$)/i;
/** In ems: the greatest vertical distance between the two parts of a name. */
const MAX_FIELD_DISTANCE = 2.2;

type Field = { line: TextLine; value: string };

/** Returns the values that follow `label`, on its line or in the table column under it. */
function findFields(lines: TextLine[], label: RegExp): Field[] {
  return lines
    .filter(({ text }) => label.test(text))
    .flatMap((labelLine) => {
      const value = labelLine.text.replace(label, '');
      if (value !== '') return [{ line: labelLine, value }];
      if (labelLine.text.endsWith(':')) return [];
      return lines
        .filter(({ box }) => box.y > labelLine.box.y && getGapX(box, labelLine.box) < 0)
        .map((line) => ({ line, value: line.text }));
    });
}

function mergeFields(given: Field, family: Field): TextLine {
  const box = uniteBoxes([given.line.box, family.line.box]);
  return {
    box,
    text: `${given.value} ${family.value}`,
    fontSize: given.line.fontSize,
    wordConfidences: [...given.line.wordConfidences, ...family.line.wordConfidences],
    spelling: given.line.spelling === 'confirmed' ? family.line.spelling : given.line.spelling,
  };
}

/** Makes one line of a given name and a family name that have separate labels or table columns. */
export function mergeNameFields(lines: TextLine[]): TextLine[] {
  const familyFields = findFields(lines, FAMILY_NAME_LABEL);
  const replacedLines = new Set<TextLine>();
  const mergedLines = findFields(lines, GIVEN_NAME_LABEL).flatMap((given) => {
    const { box, fontSize } = given.line;
    const nearFields = familyFields.filter(
      ({ line }) =>
        line !== given.line &&
        !replacedLines.has(line) &&
        Math.abs(getCenterY(line.box) - getCenterY(box)) <= MAX_FIELD_DISTANCE * fontSize,
    );
    const family = findBest(
      nearFields,
      ({ line }) => -getGapX(line.box, box) - getGapY(line.box, box),
    );
    if (!family) return [];
    replacedLines.add(given.line).add(family.line);
    return [mergeFields(given, family)];
  });
  return [...lines.filter((line) => !replacedLines.has(line)), ...mergedLines];
}
