import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { Touchable } from '@/components/button/Touchable';
import { ColorDot } from '@/components/ColorDot';
import { YearChart } from '@/components/charts/YearChart';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { MonthTotalCard } from '@/features/dashboard/MonthTotalCard';
import { useColors } from '@/hooks/useColors';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useYearSummary } from '@/hooks/useYearSummary';
import { getMonth } from '@/lib/dates';
import { formatKrw } from '@/lib/money';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';

type Page = 'month' | 'forecast';

const PAGES: Page[] = ['month', 'forecast'];
/** Fits both cards at the default text size, so the first frame needs no measurement. */
const MIN_HEIGHT = 156;
const ANIMATION = { type: 'timing', duration: 260 } as const;

// Vertical drags belong to the enclosing scroll view.
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-14, 14]);
}

function ForecastChart() {
  const { t } = useTranslation();
  const summary = useYearSummary(getMonth(useToday()));
  const caption = t('common.monthlyAverage', { amount: formatKrw(summary.averageKrw) });
  return <YearChart summary={summary} caption={caption} maxBarHeight={48} />;
}

function ForecastCard({ showsChart }: { showsChart: boolean }) {
  const { t } = useTranslation();
  return (
    <Card flexGrow={1} gap={2} paddingBottom={12}>
      <Text color="muted">{t('dashboard.forecast')}</Text>
      {showsChart && <ForecastChart />}
    </Card>
  );
}

export function SummaryCarousel() {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useContentWidth() + 2 * GUTTER;
  const carouselRef = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  // The chart is mounted only while in view, so launches and saves do not compute it.
  const [isForecastInView, setIsForecastInView] = useState(false);
  const [pageHeights, setPageHeights] = useState({
    month: MIN_HEIGHT,
    forecast: MIN_HEIGHT,
  });

  function showOtherPage() {
    setIsForecastInView(true);
    carouselRef.current?.scrollTo({ index: 1 - activeIndex, animated: true });
  }

  function renderPage({ item: page, index }: { item: Page; index: number }) {
    return (
      <View
        aria-hidden={index !== activeIndex}
        style={styles.page}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageHeights((heights) => ({ ...heights, [page]: layout.height }))
        }
      >
        {page === 'month' ? (
          <MonthTotalCard />
        ) : (
          <ForecastCard showsChart={isForecastInView} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <Carousel
        ref={carouselRef}
        data={PAGES}
        loop={false}
        itemSize={width}
        animation={ANIMATION}
        style={{
          width,
          height: Math.max(MIN_HEIGHT, pageHeights.month, pageHeights.forecast),
        }}
        renderItem={renderPage}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => setIsForecastInView(true)}
        onSnapToItem={(index) => {
          setActiveIndex(index);
          setIsForecastInView(index > 0);
        }}
      />
      <Touchable
        label={t(activeIndex === 0 ? 'dashboard.showForecast' : 'dashboard.showMonth')}
        onPress={showOtherPage}
        style={styles.pagination}
      >
        {PAGES.map((page, index) => (
          <ColorDot
            key={page}
            size={index === activeIndex ? 8 : 6}
            color={index === activeIndex ? colors.accentText : colors.inactive}
          />
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GUTTER },
  // Absolute, so that the page's height follows its content and not the carousel's.
  page: { position: 'absolute', left: GUTTER, right: GUTTER, minHeight: MIN_HEIGHT },
  pagination: {
    position: 'absolute',
    top: 2,
    right: GUTTER + 4,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
