import { AppText } from '../AppText';
import { useAnnouncement } from './useAnnouncement';

/** The message beside an invalid field; renders nothing without one. */
export const FieldError = ({ message, className = '' }) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" tone="danger" className={className}>
      {message}
    </AppText>
  );
};
