import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {EmergencyCallBanner} from './EmergencyCallBanner';

/** Pins the emergency banner below a full screen, where it takes over the bottom inset. */
export function EmergencyCallLayout({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={{...insets, bottom: 0}}>
        {children}
      </SafeAreaInsetsContext>
      <EmergencyCallBanner isAtBottom />
    </View>
  );
}

const styles = StyleSheet.create({layout: {flex: 1}});
