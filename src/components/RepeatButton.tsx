import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';

const REPEAT_DELAY_MS = 380;
const REPEAT_INTERVAL_MS = 60;

interface RepeatButtonProps extends Omit<IconButtonProps, 'onPress'> {
  /** `isRepeat` is true for the steps of a held press. */
  onStep: (isRepeat: boolean) => void;
}

/** Steps once per tap, and repeatedly while held. */
export function RepeatButton({ onStep, disabled, ...props }: RepeatButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  // A control that becomes disabled while held receives no press-out event.
  if (isHeld && disabled) setIsHeld(false);

  const repeatStep = useEffectEvent(() => onStep(true));
  useEffect(() => {
    if (!isHeld) return;
    repeatStep();
    const intervalId = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      variant="plain"
      disabled={disabled}
      // On the web, any scroll event of an ancestor would end the held press.
      cancelable={!isHeld}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(false)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
