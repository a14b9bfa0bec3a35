import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { useStyles } from './BareInput.styles';

export interface BareInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. Nothing typed in it is offered to an autofill service. */
export function BareInput({ label, style, ...props }: BareInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      importantForAutofill="no"
      autoComplete="off"
      keyboardAppearance={scheme}
      placeholderTextColor={colors.inkFaint}
      cursorColor={colors.accent}
      {...props}
      style={[styles.input, style]}
    />
  );
}
