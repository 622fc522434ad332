import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Has a screen reader say `text` when it appears: by a call on a phone, by its role in a browser. */
export default function Announced({ text, role = 'alert', ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return <View role={role} {...props} />;
}
