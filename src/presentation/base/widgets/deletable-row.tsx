import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { commonText } from '@presentation/i18n/common-text';
import { createStylesHook } from '../theme/use-theme';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const DELETE_PANEL_WIDTH = 112;
const DELETE_THRESHOLD = 88;

interface DeletableRowProps extends ListRowProps {
  onDelete: () => void;
}

/** A list row that is deleted by a swipe to the left, or by its `delete` accessibility action. */
export function DeletableRow({ onDelete, touchableProps, ...rowProps }: DeletableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    // FlashList recycles this row for another item, which must start closed. Only close() restores its taps.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      // onSwipeableOpen waits for the animation, by when a scroll can have recycled this row.
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.deletePanel}>
          <Icon name="trash-outline" color="background" />
        </View>
      )}
    >
      <ListRow
        {...rowProps}
        touchableProps={{
          ...touchableProps,
          accessibilityActions: [{ name: 'delete', label: commonText.delete }],
          onAccessibilityAction: ({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') onDelete();
          },
        }}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { backgroundColor: palette.surface },
  deletePanel: {
    width: DELETE_PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.danger,
  },
}));
