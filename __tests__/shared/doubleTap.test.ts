import { isDoubleTap } from '../../src/shared/utils/doubleTap';

const FIRST_TOUCH = { pageX: 200, pageY: 800, timestamp: 1000 };

test.each([
  ['a quick touch nearby', { pageX: 210, timestamp: 1150 }, true],
  ['a quick touch on a neighboring control', { pageX: 260, timestamp: 1150 }, false],
  ['a later touch in the same position', { timestamp: 1350 }, false],
  ['a touch after the event clock was reset', { timestamp: 5 }, false],
])('%s is a double tap: %j, %s', (_, changes, expectedResult) => {
  expect(isDoubleTap(FIRST_TOUCH, { ...FIRST_TOUCH, ...changes })).toBe(expectedResult);
});
