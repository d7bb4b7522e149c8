import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** The message beside an invalid field; renders nothing without one. */
export const FieldError = ({ message, className = '' }) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" tone="danger" className={className}>
      {message}
    </AppText>
  );
};
