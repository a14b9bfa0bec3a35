import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../../theme';
import { AppText } from '../AppText';
import { BareInput, type BareInputProps } from '../BareInput';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { useStyles } from './TextField.styles';

interface TextFieldProps extends BareInputProps {
  /** Otherwise the label is the placeholder. */
  showsLabel?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
}

export function TextField({
  showsLabel,
  icon,
  trailing,
  error,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      {showsLabel && (
        <AppText kind="label" color="inkSoft">
          {input.label}
        </AppText>
      )}
      <Stack isRow style={[styles.well, !!error && styles.refused]}>
        {icon && <Icon name={icon} size={18} color="inkSoft" />}
        <BareInput
          placeholder={showsLabel ? undefined : input.label}
          {...input}
          style={[styles.input, icon && styles.afterIcon, input.multiline && styles.page]}
        />
        {trailing}
      </Stack>
      {!!error && (
        <AppText role="alert" aria-live="polite" kind="caption" color="danger">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
