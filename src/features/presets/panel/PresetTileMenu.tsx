import { MenuSheet, type MenuItem } from '@/components';
import { findPoolFault, formatFormula, getPresetPool, type Preset } from '@/core';
import { useActions } from '@/data';

import { OutcomeTable } from '../OutcomeTable';
import { listVariations } from './listVariations';

interface PresetTileMenuProps {
  preset: Preset;
  onEdit: (preset: Preset) => void;
  onClose: () => void;
}

export function PresetTileMenu({ preset, onEdit, onClose }: PresetTileMenuProps) {
  const actions = useActions();
  const basePool = getPresetPool(preset);
  const variationItems = listVariations(basePool, preset).map(
    ({ pool, presetReference, ...variation }): MenuItem => {
      const fault = findPoolFault(pool);
      return {
        ...variation,
        caption: fault?.message ?? formatFormula(pool),
        disabled: fault !== null,
        onSelect: () => actions.loadAndRollPool(pool, presetReference),
      };
    },
  );
  const items: MenuItem[] = [
    ...variationItems,
    {
      label: 'Load without rolling',
      caption: preset.formula,
      icon: 'download-outline',
      onSelect: () => {
        actions.loadPool(basePool, preset);
        actions.updateSettings({ panelView: 'dice' });
      },
    },
    { label: 'Edit', icon: 'create-outline', onSelect: () => onEdit(preset) },
  ];
  return (
    <MenuSheet title={preset.name} items={items} onClose={onClose}>
      {preset.outcomes && <OutcomeTable outcomes={preset.outcomes} />}
    </MenuSheet>
  );
}
