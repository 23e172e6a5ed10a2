import { readSolverTableBytes } from '../../../../test/readSolverTableBytes';
import { decodeTables } from '../tables';

describe('decodeTables', () => {
  it('rejects a truncated file', () => {
    expect(() => decodeTables(new Uint8Array(100))).toThrow(/must have length \d+, got 100/);
  });

  it('returns views of the bytes', async () => {
    const bytes = await readSolverTableBytes();

    expect(decodeTables(bytes).phase2.edgeMoves.buffer === bytes.buffer).toBe(true);
  });

  it('accepts bytes at an unaligned offset', async () => {
    const bytes = await readSolverTableBytes();
    const unalignedBytes = new Uint8Array(bytes.length + 1).subarray(1);
    unalignedBytes.set(bytes);

    expect(decodeTables(unalignedBytes).phase2.sliceConjugates).toEqual(
      decodeTables(bytes).phase2.sliceConjugates,
    );
  });
});
