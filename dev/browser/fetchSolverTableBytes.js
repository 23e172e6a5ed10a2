import { Asset } from 'expo-asset';
import solverTablesAsset from '../../assets/solver-tables.bin';

export const fetchSolverTableBytes = async () => {
  const { uri } = Asset.fromModule(solverTablesAsset);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
};
