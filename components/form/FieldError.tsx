import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '@/components/Text';

export function FieldError({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: 8 } });
