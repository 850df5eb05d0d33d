import { Toast, type ToastItemRenderProps, type ToastT } from '@tamagui/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '@/components/button/PillButton';
import { Icon } from '@/components/Icon';
import { useIsCoveredBySheet } from '@/components/sheet/openSheets';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ToastAction } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { CARD_RADIUS, GUTTER } from '@/theme/metrics';

function ToastIcon({ type }: Pick<ToastT, 'type'>) {
  if (type === 'error') return <Icon icon={CircleAlert} color="danger" />;
  if (type === 'success') return <Icon icon={CircleCheck} color="good" />;
  return <Icon icon={Info} />;
}

function ToastCard({ toast, index, handleClose }: ToastItemRenderProps) {
  const colors = useColors();
  const action = toast.action as ToastAction | undefined;
  return (
    <Toast.Item
      toast={toast}
      index={index}
      flexDirection="row"
      alignItems="center"
      gap={10}
      minHeight={54}
      paddingLeft={GUTTER}
      paddingRight={action ? 4 : GUTTER}
      paddingVertical={4}
      backgroundColor="selected"
      borderColor="hairline"
      borderWidth={1}
      borderRadius={CARD_RADIUS}
      boxShadow={`0 6px 20px ${colors.shadow}`}
    >
      <ToastIcon type={toast.type} />
      <Text variant="controlStrong" flex={1}>
        {String(toast.title)}
      </Text>
      {action && (
        <PillButton
          tone="tinted"
          label={action.label}
          onPress={() => {
            action.onClick();
            handleClose();
          }}
        />
      )}
    </Toast.Item>
  );
}

/** `bottomOffset` is the height to keep clear above the bottom inset. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const contentWidth = useContentWidth();
  // At the bottom, a toast would cover an open sheet's buttons.
  const isSheetOpen = useIsCoveredBySheet();
  const offset = isSheetOpen
    ? { top: insets.top }
    : { bottom: insets.bottom + bottomOffset };
  return (
    <Toast position={isSheetOpen ? 'top-center' : 'bottom-center'} visibleToasts={1}>
      <Toast.Viewport
        portalToRoot={false}
        aria-label={t('common.messages')}
        {...offset}
        maxWidth={contentWidth}
      >
        <Toast.List renderItem={(props) => <ToastCard {...props} />} />
      </Toast.Viewport>
    </Toast>
  );
}
