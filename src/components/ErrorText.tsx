import { AppText, type AppTextProps } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps extends AppTextProps {
  children: string;
}

/** A refusal or a notice, announced to screen readers when it appears or changes. */
export function ErrorText(props: ErrorTextProps) {
  useAnnouncement(props.children);
  return <AppText role="alert" variant="captionStrong" color="danger" {...props} />;
}
