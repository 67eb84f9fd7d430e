import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Has the screen reader announce each change of its text. A native Text ignores `aria-live`. */
export function LiveText(props: AppTextProps & { children: string }): ReactElement {
  const text = props.children;
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return <AppText {...props} />;
}
