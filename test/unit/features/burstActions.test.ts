import { getSwipeAction } from '@/features/burst/burstActions';

const AT_REST = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

test.each([
  ['a long drag right is Read', { translationX: 120, translationY: -40 }, 'read'],
  ['a long drag left is Not for me', { translationX: -120 }, 'dismissed'],
  ['a long drag up is Loved', { translationX: 40, translationY: -120 }, 'loved'],
  ['a long drag down is Skip', { translationY: 120 }, 'skipped'],
  ['a short, fast drag counts', { translationX: 40, velocityX: 900 }, 'read'],
  ['a short, slow drag does nothing', { translationX: 60, velocityX: 50 }, null],
  ['a fast drag of a few points does nothing', { translationX: 12, velocityX: 2000 }, null],
  ['a drag released while returning does nothing', { translationX: 120, velocityX: -900 }, null],
])('%s', (_name, release, expectedAction) => {
  expect(getSwipeAction({ ...AT_REST, ...release })).toBe(expectedAction);
});
