import type {ReactElement} from 'react';
import {SkeletonBlock, SkeletonGroup} from '../../../components';
import {radii} from '../../../theme';
import {TileGrid} from './TileGrid';

const DAY_COUNT = 5;
const SLOT_COUNT = 6;

export function CalendarSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <TileGrid columnCount={DAY_COUNT}>
        {Array.from({length: DAY_COUNT}, (_day, index) => (
          <SkeletonBlock key={index} height={78} radius={radii.md} />
        ))}
      </TileGrid>
      <SkeletonBlock width="30%" height={20} />
      <TileGrid columnCount={2}>
        {Array.from({length: SLOT_COUNT}, (_slot, index) => (
          <SkeletonBlock key={index} height={56} />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}
