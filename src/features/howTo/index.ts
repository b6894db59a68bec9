export { HowToGuide } from './HowToGuide';
