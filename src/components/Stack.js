import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
});

/** A column, or with `row` a row. `fill` takes the room that is left. */
export function Stack({ row, wrap, top, fill, gap = 8, style, ...props }) {
  return (
    <View
      style={[row && styles.row, wrap && styles.wrap, top && styles.top, fill && styles.fill, { gap }, style]}
      {...props}
    />
  );
}
