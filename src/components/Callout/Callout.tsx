import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName, IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { useStyles } from './Callout.styles';

const INKS = { good: 'accent', caution: 'live', plain: 'inkSoft' } satisfies Record<
  string,
  ColorName
>;

interface CalloutProps extends PropsWithChildren {
  tone: keyof typeof INKS;
  icon?: IconName;
  /** The first words, in bold. */
  lead?: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A line or two on a tinted ground. The children are its buttons. */
export function Callout({
  tone,
  icon = 'warning',
  lead,
  text,
  style,
  children,
}: CalloutProps): ReactElement {
  const styles = useStyles();
  const color = INKS[tone];
  return (
    <Stack
      isRow
      gap="sm"
      role="status"
      aria-live="polite"
      style={[styles.callout, styles[tone], style]}
    >
      <Icon name={icon} size={18} color={color} />
      <Stack isRow wraps fills style={styles.words}>
        {lead && (
          <AppText kind="label" color={color}>
            {lead}
          </AppText>
        )}
        <AppText kind="caption" color={color} style={styles.text}>
          {text}
        </AppText>
      </Stack>
      {children && (
        <Stack isRow style={styles.buttons}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
