// Writes assets/solver-tables.bin. `npm ci` runs this script; docs/solver.md describes the tables.
import fs from 'node:fs';
import path from 'node:path';
import { PHASE_2_MOVE_COUNT, createMoveMask } from '../src/cube/twoPhase/moves';
import { decodeTables, getTableByteCount } from '../src/cube/twoPhase/tables';
import { createMoveTable } from './solverTables/moveTables';
import { fillPruningTables } from './solverTables/pruningTables';
import { fillConjugationTables, fillCornerTables } from './solverTables/symmetryTables';

const OUTPUT_PATH = path.join(__dirname, '../assets/solver-tables.bin');

const fillPhaseTables = (phase, lastMoveMask) => {
  const { coordinates, moveCount } = phase;
  fillCornerTables(phase, createMoveTable(coordinates.corner, moveCount));
  phase.edgeMoves.set(createMoveTable(coordinates.edge, moveCount));
  phase.sliceMoves.set(createMoveTable(coordinates.slice, moveCount));
  fillConjugationTables(phase);
  fillPruningTables(phase, lastMoveMask);
};

const main = () => {
  const bytes = new Uint8Array(getTableByteCount());
  const { phase1, phase2 } = decodeTables(bytes);
  // A phase 1 sequence that ends in a phase 2 move had already reached the subgroup before it.
  fillPhaseTables(
    phase1,
    createMoveMask((_, moveIndex) => moveIndex >= PHASE_2_MOVE_COUNT),
  );
  fillPhaseTables(
    phase2,
    createMoveMask((_, moveIndex) => moveIndex < PHASE_2_MOVE_COUNT),
  );
  fs.writeFileSync(OUTPUT_PATH, bytes);
  console.log(`Wrote ${bytes.length} bytes to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
};

main();
