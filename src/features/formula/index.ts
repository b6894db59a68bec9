import { createLazyComponent } from '@/lazy';

export { useFormulaDraft, type FormulaDraft } from './hooks/useFormulaDraft';

export const FormulaEditor = createLazyComponent('FormulaEditor');
export const FormulaSheet = createLazyComponent('FormulaSheet');
export const GroupSheet = createLazyComponent('GroupSheet');
