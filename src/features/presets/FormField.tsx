import { TextField, type TextFieldProps } from '@/components';

/** A single-line field that keeps the focus on Enter, so that a refused value can be corrected. */
export function FormField(props: TextFieldProps) {
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web lacks `submitBehavior`.
  return <TextField returnKeyType="done" blurOnSubmit={false} {...props} />;
}
