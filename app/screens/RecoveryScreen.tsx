import { View } from '@tamagui/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { LoadFailure } from '@/app/useStoreLoader';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useTranslation } from '@/hooks/useTranslation';

interface RecoveryScreenProps {
  failure: LoadFailure | 'renderFailed';
  onRetry: () => void;
}

export function RecoveryScreen({ failure, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <View paddingTop={96}>
          <EmptyState
            icon={TriangleAlert}
            title={t(`recovery.${failure}Title`)}
            message={t(`recovery.${failure}Message`)}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
          </EmptyState>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
