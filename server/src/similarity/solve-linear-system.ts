// The ridge penalty keeps the systems well conditioned, so a few sweeps converge.
const SWEEP_COUNT = 12;

/** Solves `matrix` * x = `targets` by Gauss-Seidel iteration. `matrix` is positive definite, by row. */
export function solveLinearSystem(matrix: Float64Array, targets: Float64Array): Float64Array {
  const size = targets.length;
  const solution = new Float64Array(size);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let row = 0; row < size; row++) {
      let residual = targets[row] ?? 0;
      for (let column = 0; column < size; column++) {
        residual -= (matrix[row * size + column] ?? 0) * (solution[column] ?? 0);
      }
      solution[row] = (solution[row] ?? 0) + residual / (matrix[row * size + row] ?? 1);
    }
  }
  return solution;
}
