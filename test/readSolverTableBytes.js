import { readFile } from 'node:fs/promises';
import path from 'node:path';

const SOLVER_TABLES_PATH = path.join(__dirname, '../assets/solver-tables.bin');

export const readSolverTableBytes = async () => new Uint8Array(await readFile(SOLVER_TABLES_PATH));
