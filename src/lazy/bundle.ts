/**
 * Every component that loads after start-up. They form one bundle, because Expo downloads a module
 * at start-up if two lazy bundles share it.
 */
export { BackupSection } from '@/features/backup/BackupSection';
export { FormulaEditor } from '@/features/formula/FormulaEditor';
export { FormulaSheet } from '@/features/formula/FormulaSheet';
export { GroupSheet } from '@/features/formula/GroupSheet';
export { HistoryList } from '@/features/history/components/HistoryList';
export { RecentRolls } from '@/features/history/components/RecentRolls';
export { RollBarToggles } from '@/features/presets/bonuses/BonusToggles';
export { PresetEditorSheet } from '@/features/presets/editor/PresetEditorSheet';
export { SavePresetSheet } from '@/features/presets/editor/SavePresetSheet';
export { PresetManager } from '@/features/presets/manager/PresetManager';
export { PresetPanel } from '@/features/presets/panel/PresetPanel';
export { PromptSheet } from '@/features/presets/variables/PromptSheet';
export { OddsButton } from '@/features/probability/components/OddsButton';
export { OddsSheet } from '@/features/probability/components/OddsSheet';
export { DetailsSheet } from '@/features/results/details/DetailsSheet';
export { EntryValues } from '@/features/results/details/EntryValues';
export { TargetSheet } from '@/features/target/components/TargetSheet';
export { CustomDiceScreen } from '@/screens/CustomDiceScreen';
export { FairnessScreen } from '@/screens/FairnessScreen';
export { HistoryScreen } from '@/screens/HistoryScreen';
export { HowToScreen } from '@/screens/HowToScreen';
export { PresetsScreen } from '@/screens/PresetsScreen';
export { SettingsScreen } from '@/screens/SettingsScreen';

// A barrel evaluates a module at its first use, which for these would be during a tap.
export * from '@/components';
export { parseOutcomeTable } from '@/core/tables';
export * from '@/features/diceSets';
export { ResultSummary } from '@/features/results';
export * from '@/features/settings';
