// Writes assets/solver-tables.bin. `npm ci` runs this script; docs/solver.md describes the tables.
import fs from 'node:fs';
import path from 'node:path';
import { PHASE_2_MOVES } from '../src/cube/twoPhase/moves';
import { decodeTables, getTableByteCount } from '../src/cube/twoPhase/tables';
import { createMoveTable } from './solverTables/moveTables';
import { fillCornerDistances, fillPruningTables } from './solverTables/pruningTables';
import { fillConjugationTables, fillCornerTables } from './solverTables/symmetryTables';

const OUTPUT_PATH = path.join(__dirname, '../assets/solver-tables.bin');

const isPhase2Move = (move) => PHASE_2_MOVES.includes(move);

// Phase 1 ends with the move that enters the subgroup. R and R' enter it from the same states,
// so one direction is enough.
const isSubgroupEntry = (move) => !isPhase2Move(move) && move.quarterTurns === 1;

const fillPhaseTables = (phase, isLastMove) => {
  const { coordinates, moveCount } = phase;
  fillCornerTables(phase, createMoveTable(coordinates.corner, moveCount));
  phase.edgeMoves.set(createMoveTable(coordinates.edge, moveCount));
  phase.sliceMoves.set(createMoveTable(coordinates.slice, moveCount));
  fillConjugationTables(phase);
  fillCornerDistances(phase);
  fillPruningTables(phase, isLastMove);
};

const main = () => {
  const bytes = new Uint8Array(getTableByteCount());
  const { phase1, phase2 } = decodeTables(bytes);
  fillPhaseTables(phase1, isSubgroupEntry);
  fillPhaseTables(phase2, isPhase2Move);
  fs.writeFileSync(OUTPUT_PATH, bytes);
  console.log(`Wrote ${bytes.length} bytes to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
};

main();
