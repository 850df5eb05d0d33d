import { assignArcs, findArcAt } from '@/components/charts/donutGeometry';

test('arcs are proportional to the values', () => {
  expect(assignArcs([{ value: 3 }, { value: 1 }])).toMatchObject([
    { startDegrees: 0, sweepDegrees: 270 },
    { startDegrees: 270, sweepDegrees: 90 },
  ]);
});

test('a tiny share keeps a visible arc', () => {
  expect(assignArcs([{ value: 99_999 }, { value: 1 }])[1].sweepDegrees).toBeGreaterThan(
    4
  );
});

test.each([
  [1, -1, 3],
  [-1, 1, 3],
  [-1, -1, 1],
])('the point (%i, %i) is in the arc of value %i', (x, y, expectedValue) => {
  expect(findArcAt(assignArcs([{ value: 3 }, { value: 1 }]), x, y).value).toBe(
    expectedValue
  );
});
