import koffi from 'koffi';
import type { Matrix } from '@/domain/network/matrix';

// The values of CBLAS_ORDER and CBLAS_TRANSPOSE in cblas.h.
const ROW_MAJOR = 101;
const NOT_TRANSPOSED = 111;
const TRANSPOSED = 112;

const library = koffi.load('libopenblas.so.0');
const callSaxpy = library.func('void cblas_saxpy(int, float, float*, int, float*, int)');
const callSgemm = library.func(
  'void cblas_sgemm(int, int, int, int, int, int, float, float*, int, float*, int, float, float*, int)',
);

/** Adds `first` × `second` to `target`. OpenBLAS is about 50 times as fast as a loop. */
export function addProduct(
  target: Matrix,
  first: Matrix,
  second: Matrix,
  transposed?: 'first' | 'second',
  factor = 1,
): void {
  callSgemm(
    ROW_MAJOR,
    transposed === 'first' ? TRANSPOSED : NOT_TRANSPOSED,
    transposed === 'second' ? TRANSPOSED : NOT_TRANSPOSED,
    transposed === 'first' ? first.width : first.height,
    target.width,
    transposed === 'first' ? first.height : first.width,
    factor,
    first.values,
    first.width,
    second.values,
    second.width,
    1,
    target.values,
    target.width,
  );
}

export function addScaled(target: Float32Array, source: Float32Array, factor = 1): void {
  callSaxpy(target.length, factor, source, 1, target, 1);
}
