import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import solverTablesAsset from '../../assets/solver-tables.bin';

export const readSolverTableBytes = async () => {
  const [asset] = await Asset.loadAsync(solverTablesAsset);
  return new File(asset.localUri).bytes();
};
