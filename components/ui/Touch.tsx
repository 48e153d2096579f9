import { Platform, Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped. Give it an `aria-label` unless its own text says what it does. */
export function Touch({ className = '', role = 'button', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      disabled={disabled}
      className={`${disabled ? 'opacity-50' : 'active:opacity-60'} ${className}`}
      {...props}
    />
  );
}
