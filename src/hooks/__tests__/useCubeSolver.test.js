import { renderHook } from '@testing-library/react-native';
import { readSolverTableBytes } from '../../../test/readSolverTableBytes';
import { ServicesContext } from '../../contexts/ServicesContext';
import { SOLVED_FACELETS, applyNotation } from '../../cube/facelets';
import { createSeededRandom } from '../../cube/random';
import { useCubeSolver } from '../useCubeSolver';

const SCRAMBLED_FACELETS = applyNotation(SOLVED_FACELETS, 'R U');

const renderSolver = (readBytes) => {
  const ServicesWrapper = ({ children }) => (
    <ServicesContext value={{ readSolverTableBytes: readBytes }}>{children}</ServicesContext>
  );
  return renderHook(useCubeSolver, { wrapper: ServicesWrapper }).result.current;
};

describe('useCubeSolver', () => {
  it('does not read the tables before the first solve', () => {
    const readBytes = jest.fn(readSolverTableBytes);
    renderSolver(readBytes);

    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reads the tables once for all components', async () => {
    const readBytes = jest.fn(readSolverTableBytes);
    await renderSolver(readBytes).solveFacelets(SCRAMBLED_FACELETS);
    await renderSolver(readBytes).solveFacelets(SCRAMBLED_FACELETS);

    expect(readBytes).toHaveBeenCalledTimes(1);
  });

  it('reads the tables again after a failed read', async () => {
    const readBytes = jest.fn(readSolverTableBytes).mockRejectedValueOnce(new Error('read failed'));
    const { solveFacelets } = renderSolver(readBytes);

    await expect(solveFacelets(SCRAMBLED_FACELETS)).rejects.toThrow('read failed');
    await expect(solveFacelets(SCRAMBLED_FACELETS)).resolves.toBe("U' R'");
  });

  it('generates a scramble that produces its facelets', async () => {
    jest.spyOn(Math, 'random').mockImplementation(createSeededRandom('state scramble'));
    const { facelets, scramble } = await renderSolver(readSolverTableBytes).generateStateScramble();

    expect(applyNotation(SOLVED_FACELETS, scramble)).toBe(facelets);
  });
});
