import Trash from 'lucide-react-native/icons/trash';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DirectionView } from '@/components/common/DirectionView';
import { Icon } from '@/components/common/Icon';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { radius, useColors } from '@/theme';

/** Calls `onDelete` after a swipe from the end of the row towards its start. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactNode {
  const colors = useColors();
  const direction = useLayoutDirection();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function renderAction(): ReactNode {
    return (
      <View style={[styles.action, { backgroundColor: colors.dangerTint }]}>
        <Icon icon={Trash} size={24} color="danger" />
      </View>
    );
  }

  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  // Swipeable measures its actions as if the layout were left to right.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        onSwipeableOpen={handleOpen}
      >
        <DirectionView direction={direction}>{children}</DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
