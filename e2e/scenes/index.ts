import { calculatorScenes } from './calculatorScenes';
import { packScenes } from './packScenes';
import { savedWorkScenes } from './savedWorkScenes';

/**
 * Each scene walks through related states of the app, in any language, and calls
 * `inspect(stateName)` at each. The layout test and the screenshots share them.
 */
export const SCENES = { ...calculatorScenes, ...savedWorkScenes, ...packScenes };
