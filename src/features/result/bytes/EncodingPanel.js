import { ENCODINGS } from '../../../common/wire/encodings.js';
import { HEADER_BITS, bitsOf } from '../../../common/wire/header.js';
import { Button } from '../../../components/Button.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { outlined, useTheme } from '../../../components/theme.js';
import { KINDS, selectRegion } from './kinds.js';

/** The flags word bit by bit, with a row for each of `messages` (`[side, message]`). */
function BitGrid({ messages }) {
  const theme = useTheme();
  const [, latest] = messages[messages.length - 1];
  const binary = ({ flags }, bits) => bitsOf(flags, bits).toString(2).padStart(bits.width, '0');
  return (
    <Stack gap={4}>
      <Stack row gap={2}>
        {HEADER_BITS.map((bits) => (
          <Stack
            key={bits.name}
            gap={0}
            style={[outlined(theme), { flexGrow: 1, alignItems: 'center', borderRadius: 3 }]}
          >
            <Text variant="dataSmall">{bits.name}</Text>
            {messages.map(([side, message]) => (
              <Text key={side} variant="dataStrong">
                {binary(message, bits)}
              </Text>
            ))}
          </Stack>
        ))}
      </Stack>
      <Text variant="small">{`Rows: ${messages.map(([side]) => side).join(', then ')}. In the last:`}</Text>
      {HEADER_BITS.map((bits) => (
        <Text key={bits.name} variant="small">
          <Text variant="dataStrong">{`${bits.name} ${binary(latest, bits)} `}</Text>
          {`${bits.title}: ${bits.meaning(bitsOf(latest.flags, bits))}`}
        </Text>
      ))}
    </Stack>
  );
}

export function EncodingPanel({ selection, messages, onSelect }) {
  if (selection.kind) {
    const [title, about] = KINDS[selection.kind];
    return (
      <Stack gap={6}>
        <Text variant="small">
          <Text variant="strong">{`${title}  `}</Text>
          {about}
        </Text>
        {selection.kind === 'header' && (
          <BitGrid
            messages={Object.entries(messages).filter(([, message]) => message?.flags !== undefined)}
          />
        )}
      </Stack>
    );
  }
  const { side } = selection;
  const { regions, fault } = messages[side];
  const index = regions.findIndex(({ start }) => start === selection.start);
  const region = regions[index];
  const target = regions.find(
    ({ start, length }) => region.target >= start && region.target < start + length,
  );
  const move = (label, icon, to) => (
    <Button
      label={label}
      icon={icon}
      iconOnly
      kind="quiet"
      disabled={!to}
      onPress={() => onSelect(selectRegion(side, to))}
    />
  );
  return (
    <Stack gap={6}>
      <Stack row gap={0}>
        <Stack fill gap={0}>
          <Text variant="strong" tone={region.fault && 'bogus'}>{`${region.part} · ${region.label}`}</Text>
          <Text variant="small">{`In the ${side}, offset ${region.start}, length ${region.length}`}</Text>
        </Stack>
        {move('Previous field', 'chevron-left', regions[index - 1])}
        {move('Next field', 'chevron-right', regions[index + 1])}
      </Stack>
      <Text variant="data" selectable>
        {region.value}
      </Text>
      <Text variant="small">
        {region.fault && fault ? `The fault is at offset ${fault.offset}.` : ENCODINGS[region.encoding]}
      </Text>
      {region.encoding === 'headerFlags' && <BitGrid messages={[[side, messages[side]]]} />}
      {target && (
        <Button
          label={`Go to its target at offset ${region.target}`}
          onPress={() => onSelect(selectRegion(side, target))}
        />
      )}
    </Stack>
  );
}
