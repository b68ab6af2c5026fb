/** Returns each pair of consecutive points. */
export function listSteps<Point>(points: readonly Point[]): { from: Point; to: Point }[] {
  return points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
}
