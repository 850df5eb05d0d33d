import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScrollContentStyle } from '@/components/layout/useScrollContentStyle';
import { CARD_GAP } from '@/theme/metrics';

/** Leaves room for a field's error between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

/** Scrolls to the invalid fields after a rejected submit. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentStyle = useScrollContentStyle();
  const { submitCount, errors } = useFormState();

  const scrollToError = useEffectEvent(() => {
    if (errors.amountText || errors.name) scrollRef.current?.scrollTo({ y: 0 });
    else if (errors.memo || errors.endDate) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => {
    if (submitCount > 0) scrollToError();
  }, [submitCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
