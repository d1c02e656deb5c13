/** Stored row by row. A row describes one item, such as a word. */
export interface Matrix {
  values: Float32Array;
  height: number;
  width: number;
}

/** Each group lists the indexes of its rows. */
export type RowGroups = readonly (readonly number[])[];

export function createMatrix(height: number, width: number): Matrix {
  return { values: new Float32Array(height * width), height, width };
}

/** Returns a view of one row. Writing to it changes `matrix`. */
export function getRow({ values, width }: Matrix, row: number): Float32Array {
  return values.subarray(row * width, (row + 1) * width);
}

export function listRows(matrix: Matrix): Float32Array[] {
  return Array.from({ length: matrix.height }, (_value, row) => getRow(matrix, row));
}
