import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './screen';
import { ScrollContent, type ScrollContentProps } from './scroll-content';

type ScrollScreenProps = ScreenProps & Pick<ScrollContentProps, 'pullToRefresh'>;

/** A `Screen` whose children scroll in one column inside the gutter. */
export function ScrollScreen({
  children,
  pullToRefresh,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || screenProps.footer ? 0 : insets.bottom;

  return (
    <Screen {...screenProps}>
      <ScrollContent pullToRefresh={pullToRefresh} bottomInset={bottomInset}>
        {children}
      </ScrollContent>
    </Screen>
  );
}
