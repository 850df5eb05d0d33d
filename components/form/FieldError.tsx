import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '@/components/Text';

export function FieldError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert" paddingBottom={8}>
      {message}
    </Text>
  );
}
