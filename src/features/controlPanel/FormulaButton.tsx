import { Button, type ButtonProps } from '@/components';

export function FormulaButton(props: Pick<ButtonProps, 'onPress' | 'style'>) {
  return (
    <Button
      isStacked
      testID="formula-button"
      icon="create-outline"
      label="Formula"
      aria-label="Type a formula"
      {...props}
    />
  );
}
