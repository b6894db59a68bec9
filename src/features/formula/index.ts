import { createLazyComponent } from '@/components';

export { useFormulaDraft, type FormulaDraft } from './hooks/useFormulaDraft';

const importEditors = () => import('./editors');

export const FormulaEditor = createLazyComponent(async () => (await importEditors()).FormulaEditor);
export const FormulaSheet = createLazyComponent(async () => (await importEditors()).FormulaSheet);
export const GroupSheet = createLazyComponent(async () => (await importEditors()).GroupSheet);
