export { DiceTray } from './components/DiceTray';
