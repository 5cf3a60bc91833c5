import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { counted } from '../../../common/report/wording.js';
import { Heading } from '../../../components/Panel.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { RADIUS, outlined, useTheme } from '../../../components/theme.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { SegmentList } from '../SegmentList.js';
import { EncodingPanel } from './EncodingPanel.js';
import { HexRow, ROW_HEIGHT } from './HexRow.js';
import { KINDS, isSelected, regionsByByte } from './kinds.js';

const TITLES = { query: 'Query', response: 'Response' };
const ROWS_ABOVE = 3;

/** For each dump a title row, then its rows of bytes. */
function layOut(messages, width) {
  return Object.entries(messages).flatMap(([side, message]) => {
    if (!message) return [];
    const dump = { side, bytes: message.bytes, regions: regionsByByte(message), width };
    return [
      dump,
      ...Array.from({ length: Math.ceil(message.bytes.length / width) }, (_, row) => ({
        ...dump,
        offset: row * width,
      })),
    ];
  });
}

const regionsIn = ({ regions, offset, width }) =>
  offset === undefined ? [] : regions.slice(offset, offset + width);

function Legend({ selection, onSelect, onHover }) {
  const theme = useTheme();
  return (
    <Stack row wrap gap={4}>
      {Object.entries(KINDS).map(([kind, [title]]) => {
        const { strong, soft } = theme.bytes[kind];
        const isOn = selection?.kind === kind;
        return (
          <Touchable
            key={kind}
            filled
            aria-pressed={isOn}
            onPress={() => onSelect(isOn ? undefined : { kind })}
            onHoverIn={() => onHover({ kind })}
            onHoverOut={() => onHover(undefined)}
            style={{
              flexGrow: 1,
              flexBasis: '22%',
              alignItems: 'center',
              borderRadius: RADIUS,
              backgroundColor: isOn ? strong : soft,
            }}
          >
            <Text variant="label" color={isOn ? theme.panel : strong}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

/** `messages` is `{ query, response }`, decoded with regions. */
export function BytesView({ top, messages, initialSelection }) {
  const theme = useTheme();
  const isWide = useIsWide();
  const list = useRef();
  const rows = useMemo(() => layOut(messages, isWide ? 16 : 8), [messages, isWide]);
  const [selected, setSelected] = useState(initialSelection);
  const [hovered, setHovered] = useState();
  const [rowsOffset, setRowsOffset] = useState(0);
  const selection = hovered ?? selected;
  const target = messages[selection?.side]?.regions.find(({ start }) => start === selection.start).target;

  // The panel takes room on a phone, so the bytes that it explains are brought into view.
  useEffect(() => {
    if (!selected) return;
    const index = rows.findIndex((row) =>
      regionsIn(row).some((region) => isSelected(selected, row.side, region)),
    );
    if (index >= 0)
      list.current.scrollToOffset({
        offset: rowsOffset + Math.max(0, index - ROWS_ABOVE) * ROW_HEIGHT,
        animated: false,
      });
  }, [selected, rows, rowsOffset]);

  function renderItem({ item: row }) {
    if (row.offset === undefined) {
      return (
        <Heading
          style={{ height: ROW_HEIGHT, paddingTop: 12 }}
        >{`${TITLES[row.side]} · ${counted(row.bytes.length, 'byte')}`}</Heading>
      );
    }
    const markOf = (region) =>
      isSelected(selection, row.side, region)
        ? 's'
        : selection?.side === row.side && region.start === target
          ? 't'
          : '-';
    return <HexRow {...row} marks={regionsIn(row).map(markOf).join('')} onSelect={setSelected} />;
  }

  const legend = <Legend selection={selected} onSelect={setSelected} onHover={setHovered} />;
  const panel = selection && (
    <EncodingPanel selection={selection} messages={messages} onSelect={setSelected} />
  );
  const aside = (
    <Stack style={[outlined(theme), { padding: 8 }, !isWide && { borderRadius: 0 }]}>
      {isWide && legend}
      {panel && (
        <ScrollView tabIndex={0} style={!isWide && { maxHeight: 200 }} contentContainerStyle={{ padding: 4 }}>
          {panel}
        </ScrollView>
      )}
      {!isWide && legend}
    </Stack>
  );
  const getItemLayout = (_, index) => ({
    index,
    length: ROW_HEIGHT,
    offset: rowsOffset + index * ROW_HEIGHT,
  });
  return (
    <SegmentList
      top={top}
      aside={aside}
      isDocked
      listRef={list}
      onRowsOffset={setRowsOffset}
      data={rows}
      initialNumToRender={24}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
    />
  );
}
