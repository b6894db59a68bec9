import { AppText, Sheet } from '@/components';
import { useActions } from '@/data';

import { TemplateList } from './TemplateList';

interface TemplatePickerSheetProps {
  /** The empty collection to fill. */
  collectionId: string;
  onClose: () => void;
}

export function TemplatePickerSheet({ collectionId, onClose }: TemplatePickerSheetProps) {
  const { addCollectionFromTemplate } = useActions();
  return (
    <Sheet title="Starter bags" onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        Pick the one that rolls like your game, then set its stats. You can change every roll.
      </AppText>
      <TemplateList
        onSelect={(template) => {
          onClose();
          addCollectionFromTemplate(template, collectionId);
        }}
      />
    </Sheet>
  );
}
