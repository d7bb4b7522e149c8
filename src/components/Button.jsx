import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE_CLASSES = { large: 'min-h-field px-5', small: 'min-h-touch px-4' };

function getRoles(variant, tone) {
  return {
    filled: { background: tone, content: 'on-primary' },
    tinted: { background: `${tone}-surface`, content: tone },
    neutral: { background: 'border', content: 'foreground' },
    plain: { background: null, content: tone },
  }[variant];
}

/** `variant` is 'filled', 'tinted', 'neutral' or 'plain'; `tone` is a palette role. */
export const Button = ({
  label,
  detail,
  icon,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  isBusy = false,
  disabled,
  className = '',
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { background, content } = getRoles(variant, tone);
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2.5 rounded-sheet py-2 ${SIZE_CLASSES[size]} ${className}`}
      style={{ backgroundColor: colors[background] }}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={15} tone={content} />}
      <AppText
        variant={size === 'large' ? 'button' : 'section'}
        tone={content}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {detail && (
        <AppText tone={content} className="shrink">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
};
