// Invents how a student fills in a sheet.
import { OPTION_COUNT } from '../../app/src/services/omr';
import type { MarkShape, StudentMark } from './marks';
import type { Random } from './random';

export interface FilledAnswers {
  marks: StudentMark[];
  /** Null for a blank or a double. */
  expectedAnswers: (number | null)[];
}

const LIGHT_PENCIL_DARKNESS = [0.33, 0.5] as const;
const DARK_DARKNESS = [0.55, 0.92] as const;
const UNTIDY_SHAPES: MarkShape[] = ['fill', 'hatch', 'half', 'tick', 'cross'];

/** An untidy student also ticks, crosses and half fills, presses unevenly and erases poorly. */
export function generateAnswers(questionCount: number, isHarsh: boolean, random: Random) {
  const [minimum, maximum] = random.getBoolean(0.35) ? LIGHT_PENCIL_DARKNESS : DARK_DARKNESS;
  const pressure = random.getFloat(minimum, maximum);
  const usualShape = random.getBoolean(0.3) ? 'hatch' : 'fill';
  const filled: FilledAnswers = { marks: [], expectedAnswers: [] };

  for (let questionIndex = 0; questionIndex < questionCount; questionIndex++) {
    const addMark = (optionIndex: number, shape: MarkShape, darkness: number) =>
      filled.marks.push({ questionIndex, optionIndex, shape, darkness });
    const addAnswer = (optionIndex: number) => {
      const isUnusual = isHarsh && random.getBoolean(0.3);
      const shape = isUnusual ? UNTIDY_SHAPES[random.getIndex(UNTIDY_SHAPES.length)]! : usualShape;
      addMark(optionIndex, shape, pressure * random.getFloat(isHarsh ? 0.7 : 0.88, 1.08));
    };
    const option = random.getIndex(OPTION_COUNT);
    const otherOption = (option + 1 + random.getIndex(OPTION_COUNT - 1)) % OPTION_COUNT;
    const isBlank = random.getBoolean(0.06);
    const isDouble = !isBlank && random.getBoolean(0.04);

    if (!isBlank) addAnswer(option);
    if (isDouble) addAnswer(otherOption);
    else if (random.getBoolean(0.1)) {
      addMark(otherOption, 'erasure', pressure * random.getFloat(0.08, isHarsh ? 0.38 : 0.25));
    }
    filled.expectedAnswers.push(isBlank || isDouble ? null : option);
  }
  return filled;
}
