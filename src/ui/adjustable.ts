import type { ViewProps } from 'react-native';

/** Lets a screen reader speak a sliding control's position, and step it up (1) or down (-1). */
export function adjustable(label: string, valueText: string, step: (direction: number) => void): ViewProps {
  return {
    accessible: true,
    // `role="slider"` gives no trait on iOS, so VoiceOver could not move it. Browsers call this one a slider.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
