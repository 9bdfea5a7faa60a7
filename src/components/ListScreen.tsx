import type {ReactElement} from 'react';
import {PagedList} from './PagedList';
import type {PagedListProps} from './PagedList';
import {Screen} from './Screen';
import type {ScreenProps} from './ScreenFrame';

/** The template for a screen that is one list. */
export function ListScreen<Item>({
  title,
  subtitle,
  onBack,
  leading,
  actions,
  background,
  banner,
  footer,
  ...listProps
}: Omit<ScreenProps, 'children'> & PagedListProps<Item>): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={onBack}
      leading={leading}
      actions={actions}
      background={background}
      banner={banner}
      footer={footer}>
      <PagedList {...listProps} />
    </Screen>
  );
}
