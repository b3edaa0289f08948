import { calculateBakersPercent } from './bakersPercent';
import { calculateBakingLoss } from './bakingLoss';
import type { BookSection } from './bookSections';
import { calculateDoseG, calculatePpm } from './preservativeDose';
import { removeBinaryError, roundDown, roundHalfUp } from './rounding';
import { calculateScaleFactor, scaleWeight } from './scaling';

export const EXERCISE_TOPICS = ['bakersPercent', 'scaling', 'bakingLoss', 'ppm'] as const;
export type ExerciseTopic = (typeof EXERCISE_TOPICS)[number];

export const TOPIC_SECTIONS: Record<ExerciseTopic, BookSection> = {
  bakersPercent: { chapterId: 'bakers-math', section: 'bakers-percent' },
  scaling: { chapterId: 'bakers-math', section: 'scaling' },
  bakingLoss: { chapterId: 'bakers-math', section: 'baking-loss' },
  ppm: { chapterId: 'shelf-life', section: 'preservatives' },
};

export type ExerciseKind = keyof typeof GENERATORS;

export interface Exercise {
  kind: ExerciseKind;
  topic: ExerciseTopic;
  /** The given and the intermediate values, by the names that the exercise's texts use. */
  values: Record<string, number>;
  /** Rounded to `decimals`. */
  answer: number;
  exactAnswer: number;
  decimals: number;
  unit: 'g' | '%' | 'ppm';
}

/** Returns a number from 0 up to but excluding 1, as `Math.random` does. */
type Random = () => number;
/** Its `answer` is not yet rounded. */
type Problem = Omit<Exercise, 'kind' | 'topic' | 'exactAnswer'>;

function pickNumber(random: Random, min: number, max: number, step: number): number {
  const stepCount = Math.round((max - min) / step) + 1;
  return removeBinaryError(min + Math.floor(random() * stepCount) * step);
}

function calculateLossPct(doughG: number, bakedG: number): number {
  const result = calculateBakingLoss(doughG, bakedG);
  return result.status === 'ok' ? result.lossPct : NaN;
}

function generateHydration(random: Random): Problem {
  const flourG = pickNumber(random, 400, 2000, 100);
  const waterG = roundHalfUp(flourG * pickNumber(random, 0.52, 0.72, 0.01), -1);
  const answer = calculateBakersPercent(waterG, flourG);
  return { values: { flourG, waterG }, answer, decimals: 1, unit: '%' };
}

function generateTwoFlours(random: Random): Problem {
  const breadFlourG = pickNumber(random, 600, 1600, 100);
  const cakeFlourG = pickNumber(random, 100, 400, 50);
  const flourG = breadFlourG + cakeFlourG;
  const sugarG = roundHalfUp(flourG * pickNumber(random, 0.08, 0.2, 0.01), -1);
  const answer = calculateBakersPercent(sugarG, flourG);
  return { values: { breadFlourG, cakeFlourG, flourG, sugarG }, answer, decimals: 1, unit: '%' };
}

function generateSaltWeight(random: Random): Problem {
  const flourG = pickNumber(random, 500, 5000, 500);
  const saltPct = pickNumber(random, 1.2, 2.2, 0.1);
  const answer = scaleWeight(flourG, saltPct / 100);
  return { values: { flourG, saltPct }, answer, decimals: 1, unit: 'g' };
}

function generateScaleByCount(random: Random): Problem {
  const yieldCount = pickNumber(random, 8, 24, 4);
  const targetCount = yieldCount * pickNumber(random, 1.25, 5, 0.25);
  const butterG = pickNumber(random, 40, 160, 5);
  const factor = calculateScaleFactor(
    { yieldCount, lines: [] },
    { mode: 'count', value: targetCount },
  );
  const answer = scaleWeight(butterG, factor);
  return { values: { yieldCount, targetCount, butterG, factor }, answer, decimals: 1, unit: 'g' };
}

function generateScaleByTotal(random: Random): Problem {
  const flourG = pickNumber(random, 500, 1500, 100);
  const totalG = roundHalfUp(flourG * pickNumber(random, 1.7, 2, 0.1));
  const targetG = totalG * pickNumber(random, 1.5, 6, 0.5);
  const factor = calculateScaleFactor(
    { yieldCount: 1, lines: [{ weightG: totalG }] },
    { mode: 'total', value: targetG },
  );
  const answer = scaleWeight(flourG, factor);
  return { values: { flourG, totalG, targetG, factor }, answer, decimals: 1, unit: 'g' };
}

function generateLossPercent(random: Random): Problem {
  const doughG = pickNumber(random, 50, 600, 10);
  const lostG = roundHalfUp(doughG * pickNumber(random, 0.08, 0.18, 0.01));
  const bakedG = doughG - lostG;
  const answer = calculateLossPct(doughG, bakedG);
  return { values: { doughG, bakedG, lostG }, answer, decimals: 1, unit: '%' };
}

function generateDoughWeight(random: Random): Problem {
  const doughG = pickNumber(random, 100, 700, 50);
  const bakedG = doughG - (doughG * pickNumber(random, 8, 16, 2)) / 100;
  const lossPct = calculateLossPct(doughG, bakedG);
  const values = { bakedG, lossPct, remainingShare: 1 - lossPct / 100 };
  return { values, answer: doughG, decimals: 1, unit: 'g' };
}

/** The doses stay within the sorbate limit for bread, also after baking. */
function pickDose(random: Random): { totalG: number; ppm: number; doseG: number } {
  const totalG = pickNumber(random, 1000, 10_000, 500);
  const ppm = pickNumber(random, 300, 800, 100);
  return { totalG, ppm, doseG: calculateDoseG(ppm, totalG) };
}

function generatePpm(random: Random): Problem {
  const { totalG, doseG } = pickDose(random);
  return {
    values: { totalG, doseG },
    answer: calculatePpm(doseG, totalG),
    decimals: 0,
    unit: 'ppm',
  };
}

function generateDose(random: Random): Problem {
  const { totalG, ppm, doseG } = pickDose(random);
  return { values: { totalG, ppm }, answer: doseG, decimals: 2, unit: 'g' };
}

const GENERATORS = {
  hydration: { topic: 'bakersPercent', generate: generateHydration },
  scaleByCount: { topic: 'scaling', generate: generateScaleByCount },
  lossPercent: { topic: 'bakingLoss', generate: generateLossPercent },
  ppm: { topic: 'ppm', generate: generatePpm },
  saltWeight: { topic: 'bakersPercent', generate: generateSaltWeight },
  scaleByTotal: { topic: 'scaling', generate: generateScaleByTotal },
  doughWeight: { topic: 'bakingLoss', generate: generateDoughWeight },
  dose: { topic: 'ppm', generate: generateDose },
  twoFlours: { topic: 'bakersPercent', generate: generateTwoFlours },
} as const;

export const EXERCISE_KINDS = Object.keys(GENERATORS) as ExerciseKind[];

export function generateExercise(kind: ExerciseKind, random: Random): Exercise {
  const { topic, generate } = GENERATORS[kind];
  const problem = generate(random);
  const answer = roundHalfUp(problem.answer, problem.decimals);
  return { ...problem, kind, topic, answer, exactAnswer: problem.answer };
}

/** Cycles through the kinds of `topic`, or through every kind when `topic` is null. */
export function getNextKind(
  topic: ExerciseTopic | null,
  previousKind?: ExerciseKind,
): ExerciseKind {
  const kinds = EXERCISE_KINDS.filter((kind) => topic === null || GENERATORS[kind].topic === topic);
  const previousIndex = previousKind ? kinds.indexOf(previousKind) : -1;
  return kinds[(previousIndex + 1) % kinds.length] ?? 'hydration';
}

/** `misrounded`: the exact answer was cut off, or rounded to one decimal too few. */
export type AnswerGrade = 'correct' | 'misrounded' | 'incorrect';

export function gradeAnswer({ exactAnswer, decimals }: Exercise, givenAnswer: number): AnswerGrade {
  const isSameWhenRounded =
    roundHalfUp(givenAnswer, decimals) === roundHalfUp(exactAnswer, decimals);
  // 8.55 is a right answer for 8.547, although the two round to 8.6 and 8.5.
  const errorInLastDecimal = Math.abs(givenAnswer - exactAnswer) * 10 ** decimals;
  if (isSameWhenRounded || roundHalfUp(errorInLastDecimal, 6) <= 0.5) return 'correct';

  const misroundedAnswers = [
    roundDown(exactAnswer, decimals),
    roundHalfUp(exactAnswer, decimals - 1),
  ];
  return misroundedAnswers.includes(givenAnswer) ? 'misrounded' : 'incorrect';
}
