import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped. Give it an `aria-label` unless its own text says what it does. */
export function Touch({ className = '', role = 'button', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`${disabled ? 'opacity-50' : 'active:opacity-60'} ${className}`}
      {...props}
    />
  );
}
