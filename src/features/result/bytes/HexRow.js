import { memo } from 'react';
import { Text, View } from 'react-native';
import { asciiOf, hexByte, hexOffset } from '../../../common/report/hexDump.js';
import { MONO, themedStyles, useTheme } from '../../../components/theme.js';
import { selectRegion } from './kinds.js';

export const ROW_HEIGHT = 32;

const useStyles = themedStyles(({ muted, ground, ink }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, height: ROW_HEIGHT },
  margin: { fontFamily: MONO, fontSize: 12, color: muted },
  cells: { flex: 1, flexDirection: 'row' },
  cell: { fontFamily: MONO, fontSize: 14, lineHeight: ROW_HEIGHT - 3, textAlign: 'center' },
  fieldStart: { borderLeftWidth: 2, borderLeftColor: ground },
  target: { textDecorationLine: 'underline', color: ink },
}));

/** `marks` has a letter for each byte: s selected, t a pointer's target, or a dash. */
export const HexRow = memo(function HexRow({ side, bytes, regions, offset, width, marks, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  const row = Array.from(bytes.subarray(offset, offset + width));
  return (
    <View style={styles.row}>
      <Text style={styles.margin} allowFontScaling={false}>
        {hexOffset(offset)}
      </Text>
      <View style={styles.cells}>
        {row.map((byte, column) => {
          const region = regions[offset + column];
          const { strong, soft } = theme.bytes[region.fault ? 'fault' : region.kind];
          const isOn = marks[column] === 's';
          const colours = {
            width: `${100 / width}%`,
            backgroundColor: isOn ? strong : soft,
            color: isOn ? theme.panel : strong,
          };
          const style = [
            styles.cell,
            colours,
            region.start === offset + column && styles.fieldStart,
            marks[column] === 't' && styles.target,
          ];
          return (
            <Text
              key={column}
              testID={isOn ? `${side}-highlighted` : `${side}-byte`}
              allowFontScaling={false}
              style={style}
              onPress={() => onSelect(selectRegion(side, region))}
            >
              {hexByte(byte)}
            </Text>
          );
        })}
      </View>
      <Text style={[styles.margin, { width: width * 7.5 + 2 }]} allowFontScaling={false}>
        {row.map(asciiOf).join('')}
      </Text>
    </View>
  );
});
