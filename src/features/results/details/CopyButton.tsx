import { useState } from 'react';

import { Button, type ButtonProps } from '@/components';
import { useActions } from '@/data';

const STATUS_CONTENT = {
  idle: { label: 'Copy', icon: 'copy-outline' },
  copied: { label: 'Copied', icon: 'checkmark' },
  failed: { label: "Couldn't copy", icon: 'alert-circle-outline' },
} as const satisfies Record<string, ButtonProps>;

export function CopyButton({ text, style }: { text: string; style?: ButtonProps['style'] }) {
  const { copyText } = useActions();
  const [attempt, setAttempt] = useState<{ text: string; status: 'copied' | 'failed' }>();
  const handlePress = () => {
    void copyText(text).then((isCopied) =>
      setAttempt({ text, status: isCopied ? 'copied' : 'failed' }),
    );
  };
  const status = attempt?.text === text ? attempt.status : 'idle';
  return <Button {...STATUS_CONTENT[status]} onPress={handlePress} style={style} />;
}
