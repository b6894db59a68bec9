export { DiceTray } from './components/DiceTray';
export type { ClusterCaption } from './types';
