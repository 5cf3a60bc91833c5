import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { GUTTER, themedStyles } from './theme.js';

export const TITLE_BAR_HEIGHT = 52;

const useStyles = themedStyles((theme) => ({
  bar: { backgroundColor: theme.panel, borderBottomWidth: 1, borderColor: theme.line, paddingRight: 4 },
}));

/** With a `subtitle`, the title is data. Children are the actions. */
export function TitleBar({ title, subtitle, onBack, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Stack
      row
      gap={0}
      style={[
        styles.bar,
        { paddingTop: top, minHeight: TITLE_BAR_HEIGHT + top, paddingLeft: onBack ? 4 : GUTTER },
      ]}
    >
      {onBack && <Button label="Back" icon="arrow-left" iconOnly kind="quiet" onPress={onBack} />}
      <Stack fill gap={0}>
        <Text variant={subtitle ? 'dataStrong' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
