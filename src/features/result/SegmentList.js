import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../components/Stack.js';
import { GUTTER } from '../../components/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';

/**
 * A segment's rows under `top` (the summary and tabs). `aside` stands beside the rows on a desktop.
 * On a phone it comes before them or, with `isDocked`, stays below them.
 */
export function SegmentList({ top, aside, isDocked, listRef, onRowsOffset, ...list }) {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const header = (
    <Stack
      gap={12}
      style={!isWide && { paddingTop: 12 }}
      onLayout={({ nativeEvent }) => onRowsOffset?.(nativeEvent.layout.height)}
    >
      {!isWide && top}
      {!isWide && !isDocked && aside}
    </Stack>
  );
  const rows = (
    <FlatList
      ref={listRef}
      tabIndex={0}
      windowSize={3}
      keyExtractor={(_, index) => String(index)}
      ListHeaderComponent={header}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + bottom }}
      {...list}
    />
  );
  if (!isWide) {
    return (
      <>
        {rows}
        {isDocked && <View style={{ paddingBottom: bottom }}>{aside}</View>}
      </>
    );
  }
  return (
    <Stack fill gap={0} style={{ width: '100%', maxWidth: 1200, alignSelf: 'center' }}>
      <ScrollView
        style={{ flexGrow: 0, maxHeight: '50%' }}
        contentContainerStyle={{ padding: GUTTER, paddingBottom: 0 }}
      >
        {top}
      </ScrollView>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {rows}
        <ScrollView
          tabIndex={0}
          style={{ flexGrow: 0, width: 440 }}
          contentContainerStyle={{ padding: GUTTER, paddingLeft: 0, paddingTop: 12 }}
        >
          {aside}
        </ScrollView>
      </View>
    </Stack>
  );
}
