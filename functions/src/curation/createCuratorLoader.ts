import type { ServerDependencies } from '../ServerContext';
import { heuristicCurator } from './heuristic/heuristicCurator';
import type { ModelSettings } from './model/ModelSettings';

export function createCuratorLoader(
  settings: ModelSettings | null
): ServerDependencies['loadCurator'] {
  return async ({ canUseModel }) => {
    if (!settings || !canUseModel) return heuristicCurator;
    const { createModelCurator } = await import('./model/createModelCurator');
    return createModelCurator(settings);
  };
}
