import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './screen';
import { ScrollContent, type ScrollContentProps } from './scroll-content';

/** The offset at which text can reach a floating header. */
const SCROLLED_OFFSET = 96;

type ScrollScreenProps = Omit<ScreenProps, 'isScrolled'> &
  Pick<ScrollContentProps, 'pullToRefresh'>;

/** A `Screen` whose children scroll in one column inside the gutter. */
export function ScrollScreen({
  children,
  pullToRefresh,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || screenProps.footer ? 0 : insets.bottom;

  return (
    <Screen {...screenProps} isScrolled={isScrolled}>
      <ScrollContent
        pullToRefresh={pullToRefresh}
        bottomInset={bottomInset}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
}
