import { newId } from '../src/platform/ids';

test('ids sort by the time at which they were made, and differ within one instant', () => {
  jest.useFakeTimers();
  const inTime = Array.from({ length: 20 }, () => {
    jest.advanceTimersByTime(1);
    return newId();
  });
  expect([...inTime].sort()).toEqual(inTime);
  expect(new Set(Array.from({ length: 1000 }, newId)).size).toBe(1000);
});
