import type { ReactElement } from 'react';
import type { ColorName, IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { useStyles } from './Button.styles';

const INKS = {
  solid: 'onAccent',
  wash: 'accent',
  plain: 'ink',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof INKS;
}

export function Button({
  label,
  icon,
  tone = 'solid',
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[tone], style]}>
      {icon && <Icon name={icon} size={18} color={INKS[tone]} />}
      <AppText
        kind={tone === 'link' ? 'label' : 'control'}
        color={INKS[tone]}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
