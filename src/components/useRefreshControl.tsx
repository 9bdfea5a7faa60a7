import {useContext, useState} from 'react';
import type {ReactElement} from 'react';
import {RefreshControl} from 'react-native';
import type {RefreshControlProps} from 'react-native';
import {usePalette} from '../theme';
import {BackgroundContext} from './screenContext';

/** The spinner shows for a pull only, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const isOnBrand = useContext(BackgroundContext) === 'brand';
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={isOnBrand ? palette.onBrand : palette.primary}
        colors={[palette.primary]}
        progressBackgroundColor={palette.card}
      />
    )
  );
}
