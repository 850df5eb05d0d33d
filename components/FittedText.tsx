import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/Text';

/** The mean advance of Pretendard Bold in a formatted amount, as a ratio of its size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Returns the scaled `fontSize`, reduced until `text` fits into `maxWidth`. */
export function useFittedFontSize(text: string, fontSize: number, maxWidth: number) {
  const { fontScale } = useWindowDimensions();
  const fittedSize = maxWidth / (text.length * CHARACTER_WIDTH_RATIO);
  return Math.floor(Math.min(fontSize * fontScale, fittedSize));
}

interface FittedTextProps {
  children: string;
  fontSize: number;
  maxWidth: number;
  testID?: string;
}

/** A prominent amount that shrinks to stay on one line. */
export function FittedText({ children, fontSize, maxWidth, testID }: FittedTextProps) {
  const fittedSize = useFittedFontSize(children, fontSize, maxWidth);
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      variant="title"
      style={{ fontSize: fittedSize, lineHeight: Math.round(fittedSize * 1.22) }}
    >
      {children}
    </Text>
  );
}
