// The book states figures that the calculators and the seeded reference data produce. A failure
// here means that one of the two changed, and the named chapter needs the new figure.
import { calculateBakersPercents, calculateFlourWeight } from '@/lib/bakersPercent';
import { calculateBakingLoss } from '@/lib/bakingLoss';
import { resolveComposition } from '@/lib/composition';
import { calculateRecipeCost } from '@/lib/cost';
import { estimateRecipe } from '@/lib/estimates';
import { getIngredientKey } from '@/lib/ingredientKey';
import { calculatePpm } from '@/lib/preservativeDose';
import { calculateTotalWeight } from '@/lib/recipe';
import { removeBinaryError } from '@/lib/rounding';
import { scaleRecipe } from '@/lib/scaling';
import { calculateMeasureWeights } from '@/lib/usualRanges';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';

import { formatFigure, readSection } from './chapterText';

const { ingredientsById } = REFERENCE_DATA;

function buildLines(weightsG) {
  return Object.entries(weightsG).map(([id, weightG]) => buildLine(id, weightG));
}

function estimateWeights(weightsG, fields = {}) {
  return estimateRecipe(buildRecipe({ lines: buildLines(weightsG), ...fields }), REFERENCE_DATA);
}

function calculateHydrationPct(weightsG) {
  const lines = buildLines(weightsG);
  const { hydration } = calculateMeasureWeights(resolveComposition(lines, ingredientsById));
  return (hydration / calculateFlourWeight(lines)) * 100;
}

describe('01-flour', () => {
  test("states the baker's percentage of each line of the blend", () => {
    const lines = [
      buildLine('all_purpose_flour', 974),
      buildLine('vital_wheat_gluten', 26, { isFlour: true }),
      ...buildLines({ water: 620, salt: 20, instant_yeast: 10 }),
    ];
    const example = readSection('01-flour', 'worked-example');

    for (const [index, percent] of calculateBakersPercents(lines).entries()) {
      expect(example).toContain(`| ${lines[index].weightG} g | ${formatFigure(percent, 1)}% |`);
    }
  });
});

describe('03-sugar', () => {
  const example = readSection('03-sugar', 'worked-example');

  function estimateCake(sugarG) {
    const weightsG = { cake_flour: 500, unsalted_butter: 400, whole_egg: 400, whole_milk: 100 };
    return estimateWeights(
      { ...weightsG, baking_powder: 10, salt: 5, white_sugar: sugarG },
      {
        productType: 'butter_cake',
        bakingLossPct: 10,
        storageType: 'ambient',
        storageTempC: 30,
        packaging: 'bagged',
      },
    );
  }

  test.each([
    [400, '80.0%'],
    [500, '100.0%'],
    [650, '130.0%'],
  ])('states aW before and after baking with %d g of sugar', (sugarG, percent) => {
    const { aw, awAfterBaking } = estimateCake(sugarG).waterActivity;

    expect(example).toContain(
      `| ${sugarG} g | ${percent} | ${formatFigure(aw, 2)} | ${formatFigure(awAfterBaking, 2)} |`,
    );
  });

  test('states the shelf life with less and with more sugar', () => {
    const [lessDays, baseDays, moreDays] = [400, 500, 650].map(
      (sugarG) => estimateCake(sugarG).shelfLife.days,
    );

    expect(example).toContain(`**${baseDays} ရက်မှ ${lessDays} ရက်**`);
    expect(example).toContain(`${moreDays} ရက်ပင်`);
  });
});

describe('04-fats-eggs', () => {
  const dough = {
    bread_flour: 1000,
    white_sugar: 200,
    whole_milk_powder: 40,
    salt: 12,
    instant_yeast: 15,
  };

  test.each([
    ['butter and hen egg', { ...dough, water: 480, whole_egg: 120, unsalted_butter: 100 }],
    ['oil and duck egg', { ...dough, water: 503, duck_egg: 120, peanut_oil: 76 }],
  ])('states the total weight and the hydration with %s', (_, weightsG) => {
    const example = readSection('04-fats-eggs', 'worked-example');

    expect(example).toContain(`${formatFigure(calculateTotalWeight(buildLines(weightsG)))} g`);
    expect(example).toContain(`${formatFigure(calculateHydrationPct(weightsG))}% ခန့်`);
  });
});

describe('05-ingredient-functions', () => {
  const example = readSection('05-ingredient-functions', 'worked-example');
  const dough = {
    bread_flour: 1000,
    white_sugar: 140,
    salt: 16,
    instant_yeast: 12,
    whole_egg: 100,
    unsalted_butter: 100,
  };
  const withMilk = { ...dough, whole_milk: 550, whole_milk_powder: 30 };
  const withWater = { ...dough, water: 550, whole_milk_powder: 30 };
  const withPowder = { ...dough, water: 485, whole_milk_powder: 95 };

  test.each([
    ['milk', withMilk],
    ['water', withWater],
    ['water and milk powder', withPowder],
  ])('states the hydration with %s', (_, weightsG) => {
    expect(example).toContain(`**${formatFigure(calculateHydrationPct(weightsG), 1)}%**`);
  });

  test('states aW after each substitution', () => {
    const [milkAw, waterAw, powderAw] = [withMilk, withWater, withPowder].map(
      (weightsG) => estimateWeights(weightsG).waterActivity.aw,
    );

    expect(example).toContain(`${milkAw} မှ ${waterAw}`);
    expect(example).toContain(`aW ${powderAw} နှင့်`);
  });
});

describe('06-common-problems', () => {
  test('states the yeast deviation that the app reports', () => {
    const { rangeDeviations } = estimateWeights(
      { bread_flour: 5000, water: 2500, white_sugar: 750, salt: 75, instant_yeast: 15 },
      { productType: 'sweet_dough' },
    );
    const [{ valuePct, minPct, maxPct }] = rangeDeviations;
    const example = readSection('06-common-problems', 'worked-example');

    expect(example).toContain(`× 100 = ${valuePct}%`);
    expect(example).toContain(`${minPct}–${maxPct}%`);
  });
});

describe('08-bakers-math', () => {
  const example = readSection('08-bakers-math', 'worked-example');
  const rows = [
    { id: 'bread_flour', weightG: 1000, kilogramPriceMmk: 4000 },
    { id: 'water', weightG: 500, kilogramPriceMmk: 0 },
    { id: 'white_sugar', weightG: 150, kilogramPriceMmk: 3500 },
    { id: 'unsalted_butter', weightG: 100, kilogramPriceMmk: 30_000 },
    { id: 'whole_egg', weightG: 100, kilogramPriceMmk: 8000 },
    { id: 'whole_milk_powder', weightG: 20, kilogramPriceMmk: 25_000 },
    { id: 'salt', weightG: 15, kilogramPriceMmk: 1000 },
    { id: 'instant_yeast', weightG: 15, kilogramPriceMmk: 24_000 },
  ];
  const weightsG = Object.fromEntries(rows.map(({ id, weightG }) => [id, weightG]));
  const buns = buildRecipe({ yieldCount: 38, lines: buildLines(weightsG) });
  const prices = new Map(
    rows.map(({ id, kilogramPriceMmk }) => [
      getIngredientKey({ ingredientRefId: id }),
      { packG: 1000, packPriceMmk: kilogramPriceMmk },
    ]),
  );
  const order = scaleRecipe(buns, { mode: 'total', value: 7344 }, ingredientsById);

  test('states the hydration of the buns', () => {
    expect(readSection('08-bakers-math', 'bakers-percent')).toContain(
      `${formatFigure(calculateHydrationPct(weightsG), 1)}%`,
    );
  });

  test('states the baking loss of the loaf', () => {
    const { lossPct } = calculateBakingLoss(500, 440);

    expect(readSection('08-bakers-math', 'baking-loss')).toContain(`× 100 = ${lossPct}%`);
  });

  test('states the cost of one batch and one bun', () => {
    const { batchCostMmk, unitCostMmk } = calculateRecipeCost(buns, prices);
    const costing = readSection('08-bakers-math', 'costing');

    expect(costing).toContain(`| 1,900 | ${formatFigure(batchCostMmk)} |`);
    expect(costing).toContain(`**${formatFigure(unitCostMmk)} ကျပ်**`);
  });

  test('states the factor and each scaled weight of the order', () => {
    expect(example).toContain(`= ${formatFigure(order.factor, 4)}`);
    for (const { weightG } of order.recipe.lines) {
      expect(example).toContain(`| ${formatFigure(weightG, 1)} `);
    }
  });

  test('states the cost of the order and of one of its buns', () => {
    const cost = calculateRecipeCost({ ...order.recipe, yieldCount: 120 }, prices);

    expect(example).toContain(`${formatFigure(cost.batchCostMmk)} ကျပ်`);
    expect(example).toContain(`တစ်လုံး ${formatFigure(cost.unitCostMmk)} ကျပ်`);
  });
});

describe('09-shelf-life', () => {
  const example = readSection('09-shelf-life', 'worked-example');
  const cake = {
    cake_flour: 500,
    unsalted_butter: 500,
    white_sugar: 500,
    whole_egg: 500,
    baking_powder: 10,
    salt: 5,
  };
  const allChanges = { salt: 10, whole_egg: 450, white_sugar: 650 };

  function checkDose(productType, preservativeId, doseG) {
    const preservativePpm = calculatePpm(doseG, calculateTotalWeight(buildLines(cake)));
    return estimateWeights(cake, { productType, preservativeId, preservativePpm, bakingLossPct: 8 })
      .preservatives;
  }

  test('states the aW of the original cake', () => {
    expect(example).toContain(`= **${estimateWeights(cake).waterActivity.aw}**`);
  });

  test.each([
    ['more oil', { soybean_oil: 100 }, 'ဆီ 100 g ထပ်ထည့်'],
    ['more salt', { salt: 10 }, 'ဆား 10 g သို့ တိုး'],
    ['less egg', { whole_egg: 450 }, 'ကြက်ဥ 450 g သို့ လျှော့'],
    ['more sugar', { white_sugar: 650 }, 'သကြား 650 g သို့ တိုး'],
    ['all three changes', allChanges, 'သုံးခုလုံး'],
  ])('states aW with %s', (_, changes, rowLabel) => {
    const { aw } = estimateWeights({ ...cake, ...changes }).waterActivity;

    expect(example).toContain(`${rowLabel} | ${formatFigure(aw, 2)} |`);
  });

  test.each([
    ['original', {}],
    ['reformulated', allChanges],
  ])('states the shelf life of the %s cake', (_, changes) => {
    const { baseDays, factors, days } = estimateWeights(
      { ...cake, ...changes },
      {
        productType: 'butter_cake',
        storageType: 'air_conditioned',
        storageTempC: 24,
        packaging: 'sealed',
      },
    ).shelfLife;
    const exactDays = removeBinaryError(baseDays * factors.aw * factors.packaging);

    expect(example).toContain(
      `${baseDays} × ${factors.aw} × ${factors.packaging} = ${exactDays} ဖြစ်၍ **${days} ရက်**`,
    );
  });

  test('states the ppm of a sorbate dose that is within the limit', () => {
    const { status, groups } = checkDose('butter_cake', 'potassium_sorbate', 1.9);

    expect(status).toBe('within_limit');
    expect(example).toContain(`1.9 g ထည့်လျှင် ${formatFigure(groups[0].ppm)} ppm`);
    expect(example).toContain(`= ${formatFigure(groups[0].acidPpm)} ppm`);
  });

  test('states the ppm of a sorbate dose that is over the limit', () => {
    const { status, groups } = checkDose('butter_cake', 'potassium_sorbate', 2.5);

    expect(status).toBe('over_limit');
    expect(example).toContain(`${formatFigure(groups[0].ppm)} ppm`);
  });

  test.each([
    ['bread_dough', 'ပေါင်မုန့်'],
    ['butter_cake', 'ကိတ်'],
    ['cookie', 'ကွတ်ကီး'],
  ])('states the seeded GB 2760 limits for %s', (productType, rowLabel) => {
    const cells = ['potassium_sorbate', 'calcium_propionate'].map((preservativeId) => {
      const { status, groups } = checkDose(productType, preservativeId, 1);
      return status === 'not_permitted' ? 'ခွင့်မပြု' : `${formatFigure(groups[0].limitPpm)} ppm`;
    });

    expect(readSection('09-shelf-life', 'limits')).toContain(
      `| ${rowLabel} | ${cells.join(' | ')} |`,
    );
  });
});
