export { DiceSetPicker } from './DiceSetPicker';
