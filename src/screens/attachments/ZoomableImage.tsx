import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText, IconButton} from '../../components';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';
import {
  MAX_SCALE,
  MIN_SCALE,
  type Point,
  scaleContent,
  translateContent,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;
const BUTTON_SCALE_STEP = 1;
const ZOOM_DURATION_MS = 180;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Zooms by pinch, double tap or buttons, and pans by dragging. */
export function ZoomableImage({
  uri,
  label,
  onError,
}: ZoomableImageProps): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useThemedStyles(buildStyles);
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const transform = useSharedValue({scale: MIN_SCALE, x: 0, y: 0});

  const animateScale = (scale: number, focus: Point): void => {
    'worklet';
    const target = scaleContent(transform.get(), scale, focus, viewport);
    transform.set(withTiming({...target}, {duration: ZOOM_DURATION_MS}));
    scheduleOnRN(setSettledScale, target.scale);
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX: x, focalY: y}) => {
      'worklet';
      const current = transform.get();
      transform.set(
        scaleContent(current, current.scale * scaleChange, {x, y}, viewport),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledScale, transform.get().scale);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX: x, changeY: y}) => {
      'worklet';
      transform.set(translateContent(transform.get(), {x, y}, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xl,
    onActivate: ({x, y}) => {
      'worklet';
      const isZoomed = transform.get().scale > MIN_SCALE;
      animateScale(isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE, {x, y});
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const stepScale = (step: number): void =>
    animateScale(settledScale + step, {
      x: viewport.width / 2,
      y: viewport.height / 2,
    });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({nativeEvent}) => setViewport(nativeEvent.layout)}
          style={styles.viewport}>
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[styles.content, animatedStyle]}>
            <Image
              aria-hidden
              source={{uri}}
              resizeMode="contain"
              // Android otherwise decodes a local photo at the size of the view.
              resizeMethod="scale"
              onError={onError}
              style={styles.content}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          label={t('viewer.zoomOut')}
          icon="magnify-minus-outline"
          color="onBrand"
          disabledReason={
            settledScale <= MIN_SCALE ? t('viewer.minZoom') : undefined
          }
          onPress={() => stepScale(-BUTTON_SCALE_STEP)}
        />
        <AppText
          variant="label"
          color="onBrand"
          align="center"
          style={styles.level}>
          {t('viewer.zoomLevel', {percentage: Math.round(settledScale * 100)})}
        </AppText>
        <IconButton
          label={t('viewer.zoomIn')}
          icon="magnify-plus-outline"
          color="onBrand"
          disabledReason={
            settledScale >= MAX_SCALE ? t('viewer.maxZoom') : undefined
          }
          onPress={() => stepScale(BUTTON_SCALE_STEP)}
        />
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {flex: 1, backgroundColor: palette.mediaBackdrop},
    viewport: {flex: 1, overflow: 'hidden'},
    content: {flex: 1},
    controls: {
      position: 'absolute',
      bottom: spacing.xl,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: palette.callPanel,
    },
    level: {minWidth: 56},
  });
