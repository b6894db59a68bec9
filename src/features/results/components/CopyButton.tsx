import { useState } from 'react';

import { Button, type ButtonProps } from '@/components';
import { useServices } from '@/data';

const STATUS_CONTENT = {
  idle: { label: 'Copy', icon: 'copy-outline' },
  copied: { label: 'Copied', icon: 'checkmark' },
  failed: { label: "Couldn't copy", icon: 'alert-circle-outline' },
} as const satisfies Record<string, ButtonProps>;

export function CopyButton({ text, style }: { text: string; style?: ButtonProps['style'] }) {
  const { clipboard } = useServices();
  const [status, setStatus] = useState<keyof typeof STATUS_CONTENT>('idle');
  const copyText = () => {
    clipboard.writeText(text).then(
      () => setStatus('copied'),
      () => setStatus('failed'),
    );
  };
  return <Button {...STATUS_CONTENT[status]} onPress={copyText} style={style} />;
}
