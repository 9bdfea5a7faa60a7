import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline, Rect} from 'react-native-svg';
import type {EntryContent} from '../../../api/record';
import {AppText, joinLabels} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {layOutTrend, parseLabNumber} from '../../../services/labResults';
import {
  type Palette,
  spacing,
  useLayout,
  usePalette,
  useThemedStyles,
} from '../../../theme';
import {useLabFormatter} from '../useLabFormatter';

const PLOT_HEIGHT = 120;
/** Room for the label above the highest point. */
const PLOT_TOP = spacing.md;
const POINT_RADIUS = 5;
const LABEL_MAX_SCALE = 1.4;
const MAX_POINT_COUNT = 5;
const MAX_POINT_COUNT_LARGE_TEXT = 4;

interface TrendChartProps {
  latest: EntryContent;
  /** Newest first. */
  earlier: EntryContent[];
}

/** The most recent values against the latest reference range. Shows nothing for a single value. */
export function TrendChart({
  latest,
  earlier,
}: TrendChartProps): ReactElement | null {
  const {t} = useTranslation('record');
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const {formatLongDate, formatPattern} = useDateFormatter();
  const {formatNumber} = useLabFormatter();
  const [width, setWidth] = useState(0);
  const points = [latest, ...earlier]
    .flatMap(({id, date, labValue}) => {
      const value = parseLabNumber(labValue);
      return value === null
        ? []
        : {id, date, value, text: formatNumber(labValue)};
    })
    .slice(0, isLargeText ? MAX_POINT_COUNT_LARGE_TEXT : MAX_POINT_COUNT)
    .reverse();
  if (points.length < 2) {
    return null;
  }
  const {pointOffsets, rangeBand} = layOutTrend(
    points.map(point => point.value),
    parseLabNumber(latest.referenceLow),
    parseLabNumber(latest.referenceHigh),
  );
  const centers = pointOffsets.map((offset, index) => ({
    cx: ((index + 0.5) * width) / points.length,
    cy: offset * PLOT_HEIGHT,
  }));
  const spokenPoints = points.map(({text, date}) =>
    t('lab.trendPoint', {value: text, date: formatLongDate(date)}),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('lab.trend', {points: joinLabels(...spokenPoints)})}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      <Svg width="100%" height={PLOT_HEIGHT} style={styles.plot}>
        {rangeBand && (
          <Rect
            y={rangeBand.top * PLOT_HEIGHT}
            width="100%"
            height={(rangeBand.bottom - rangeBand.top) * PLOT_HEIGHT}
            rx={6}
            fill={palette.successFill}
            stroke={palette.successText}
            strokeOpacity={0.4}
          />
        )}
        <Polyline
          points={centers.map(({cx, cy}) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={palette.primary}
          strokeWidth={3}
        />
        {centers.map((center, index) => (
          <Circle
            key={points[index].id}
            {...center}
            r={POINT_RADIUS}
            fill={palette.card}
            stroke={palette.primary}
            strokeWidth={3}
          />
        ))}
      </Svg>
      <View style={styles.columns}>
        {points.map(({id, date, text}, index) => (
          <View key={id} style={styles.column}>
            <View style={styles.valueArea}>
              <AppText
                variant="captionStrong"
                align="center"
                maxScale={LABEL_MAX_SCALE}
                style={{
                  marginBottom: PLOT_HEIGHT - centers[index].cy + spacing.sm,
                }}>
                {text}
              </AppText>
            </View>
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              maxScale={LABEL_MAX_SCALE}>
              {`${formatPattern(date, 'd MMM')}\n${formatPattern(date, 'yyyy')}`}
            </AppText>
          </View>
        ))}
      </View>
      {rangeBand && (
        <View style={styles.legend}>
          <View style={styles.swatch} />
          <AppText
            variant="caption"
            color="secondaryText"
            maxScale={LABEL_MAX_SCALE}>
            {t('lab.legend')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    chart: {gap: spacing.sm},
    plot: {position: 'absolute', top: PLOT_TOP},
    columns: {flexDirection: 'row'},
    column: {flex: 1, gap: spacing.xs},
    valueArea: {height: PLOT_TOP + PLOT_HEIGHT, justifyContent: 'flex-end'},
    legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    swatch: {
      width: 20,
      height: 12,
      borderRadius: 3,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.successText,
      backgroundColor: palette.successFill,
    },
  });
