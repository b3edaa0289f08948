import { buildAnswer, buildQuestion } from '@test/fixtures/questions';

import { createTimelineSteps } from './timelineSteps';

function describeSteps(overrides) {
  return createTimelineSteps(buildQuestion(overrides)).map(
    (step) => `${step.status} ${step.state}`,
  );
}

test('marks the steps before and after the current one', () => {
  expect(describeSteps({ status: 'in_review' })).toEqual([
    'submitted done',
    'drafting done',
    'in_review current',
    'answered upcoming',
  ]);
});

test('has no drafting step for an answer that an editor wrote', () => {
  expect(describeSteps({ status: 'answered', answer: buildAnswer({ aiAssisted: false }) })).toEqual(
    ['submitted done', 'in_review done', 'answered done'],
  );
});

test('ends with the rejection and its time', () => {
  const question = buildQuestion({ status: 'rejected', decidedAt: '2027-01-11T04:00:00Z' });

  expect(createTimelineSteps(question).at(-1)).toEqual({
    status: 'rejected',
    state: 'done',
    reachedAt: '2027-01-11T04:00:00Z',
  });
});
